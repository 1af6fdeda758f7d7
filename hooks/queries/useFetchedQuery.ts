import { useQuery } from '@tanstack/react-query';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { savedQueryOptions } from '@/services/queryCache';
import type { QueryResult } from './queryResult';
import { useQueryResult } from './useQueryResult';

interface FetchedSource<Data> {
  queryKey: readonly unknown[];
  fetchData: () => Promise<Data>;
  /** Keeps the data on the phone for offline use. */
  isSaved?: boolean;
}

/** For data without a listener: fetches it on mount and again when the connection returns. */
export function useFetchedQuery<Data>({
  queryKey,
  fetchData,
  isSaved,
}: FetchedSource<Data>): QueryResult<Data> {
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey,
    queryFn: fetchData,
    enabled: !isOffline,
    ...(isSaved && savedQueryOptions),
  });
  return useQueryResult(query, () => void query.refetch());
}
