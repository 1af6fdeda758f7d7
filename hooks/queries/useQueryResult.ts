import type { UseQueryResult } from '@tanstack/react-query';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { QueryResult } from './queryResult';

/** Converts the state of a react-query query to a `QueryResult`. Offline, saved data hides an error. */
export function useQueryResult<Data>(
  { data, dataUpdatedAt, error }: UseQueryResult<Data>,
  retry: () => void,
): QueryResult<Data> {
  const isOffline = useIsOffline();
  if (error && !isOffline) return { status: 'error', retry };
  if (data === undefined) return { status: isOffline ? 'offline' : 'loading', retry };
  return { status: 'ready', data, updatedAt: new Date(dataUpdatedAt), retry };
}
