import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { isConnectionDown, useConnectionStore } from '@/stores/connectionStore';
import type { QueryResult } from './queryResult';

/** While `hasFailed` is true, calls `retry` on each reconnection and each return to the foreground. */
function useAutomaticRetry(hasFailed: boolean, retry: () => void): void {
  const retryQuery = useEffectEvent(retry);

  useEffect(() => {
    if (!hasFailed) return undefined;
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') retryQuery();
    });
    const unsubscribeFromConnection = useConnectionStore.subscribe((connection, previous) => {
      if (isConnectionDown(previous) && !isConnectionDown(connection)) retryQuery();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnection();
    };
  }, [hasFailed]);
}

/** Converts the state of a react-query query to a `QueryResult`. Offline, saved data hides an error. */
export function useQueryResult<Data>(
  { data, dataUpdatedAt, error }: UseQueryResult<Data>,
  retry: () => void,
): QueryResult<Data> {
  const isOffline = useIsOffline();
  useAutomaticRetry(error !== null, retry);

  if (error && !isOffline) return { status: 'error', retry };
  if (data === undefined) return { status: isOffline ? 'offline' : 'loading', retry };
  return { status: 'ready', data, updatedAt: new Date(dataUpdatedAt), retry };
}
