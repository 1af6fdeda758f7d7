import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { atms } from '@/domain/atms/atm';
import { addSavedSearch, type AtmSearch } from '@/domain/atms/savedSearches';
import { savedQueryOptions } from '@/services/queryCache';

const QUERY_KEY = [atms.name, 'savedSearches'];

interface SavedSearches {
  /** Latest first. */
  savedSearches: AtmSearch[];
  saveSearch: (search: AtmSearch) => void;
}

/** The latest ATM searches, kept on the phone under one query key until sign-out. */
export function useSavedSearches(): SavedSearches {
  const queryClient = useQueryClient();
  const { data: savedSearches = [] } = useQuery<AtmSearch[]>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
    ...savedQueryOptions,
  });

  const saveSearch = useCallback(
    (search: AtmSearch) => {
      queryClient.setQueryData<AtmSearch[]>(QUERY_KEY, (searches = []) =>
        addSavedSearch(searches, search),
      );
    },
    [queryClient],
  );

  return { savedSearches, saveSearch };
}
