import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { useGateways } from '@/hooks/common/useGateways';
import type { LiveSource } from '@/services/firebase/liveSources';
import { retainSubscription } from '@/services/firebase/subscriptions';
import { savedQueryOptions } from '@/services/queryCache';
import type { QueryResult } from './queryResult';
import { useQueryResult } from './useQueryResult';

/** Returns the cached data of `source` at once, and keeps it current while the component is mounted. */
export function useLiveQuery<Data>(source: LiveSource<Data>): QueryResult<Data> {
  const queryClient = useQueryClient();
  const { firestore } = useGateways().firebase;
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const query = useQuery<Data>({
    queryKey: source.queryKey,
    queryFn: skipToken,
    ...(source.isSaved && savedQueryOptions),
  });

  const queryHash = hashKey(source.queryKey);
  const subscribe = useEffectEvent(() => retainSubscription(queryClient, firestore, source));
  useEffect(() => subscribe(), [queryHash, retryCount]);

  return useQueryResult(query, retry);
}
