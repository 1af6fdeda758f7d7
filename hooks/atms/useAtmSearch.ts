import { useEffect } from 'react';
import { atms } from '@/domain/atms/atm';
import { searchSavedAtms, type AtmSearch } from '@/domain/atms/savedSearches';
import type { SearchOrigin } from '@/domain/atms/searchOrigin';
import { useGateways } from '@/hooks/common/useGateways';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useFetchedQuery } from '@/hooks/queries/useFetchedQuery';
import { fetchNearestAtms } from '@/services/firebase/atms';
import { useSavedSearches } from './useSavedSearches';

/** Finds the ATMs nearest to `origin`: on the server, or among the saved searches while offline. */
export function useAtmSearch(origin: SearchOrigin): QueryResult<AtmSearch> {
  const { firebase } = useGateways();
  const { savedSearches, saveSearch } = useSavedSearches();
  const result = useFetchedQuery<AtmSearch>({
    queryKey: [atms.name, 'nearest', origin],
    fetchData: async () => ({
      origin,
      atms: await fetchNearestAtms(firebase, origin),
      searchedAt: new Date(),
    }),
  });

  useEffect(() => {
    if (result.data) saveSearch(result.data);
  }, [result.data, saveSearch]);

  const savedSearch = result.status === 'offline' ? searchSavedAtms(savedSearches, origin) : null;
  if (!savedSearch) return result;
  return { ...result, status: 'ready', data: savedSearch, updatedAt: savedSearch.searchedAt };
}
