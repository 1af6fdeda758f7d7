import { useEffect, useState } from 'react';
import { normalizeSearchText } from '@/domain/text';
import { resolveFilters, type TransactionFilters } from '@/domain/transactions/filters';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useSession } from '@/hooks/auth/useSession';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { usePagedLiveQuery, type PagedList } from '@/hooks/queries/usePagedLiveQuery';
import { getHistorySource, getNameSearchSource } from '@/services/firebase/transactions';

const SEARCH_DEBOUNCE_MS = 250;

export interface FilteredHistory {
  result: QueryResult<PagedList<WalletTransaction>>;
  /** Empty during a search, which does not combine with filters. They return when it ends. */
  filters: TransactionFilters;
  /** Also ends a search. */
  applyFilters: (filters: TransactionFilters) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  isSearching: boolean;
}

/** The member's whole history, narrowed on the server by filters or by a search. */
export function useFilteredHistory(): FilteredHistory {
  const { memberId } = useSession();
  const { today } = useFormatters();
  const [filters, setFilters] = useState<TransactionFilters>({});
  const [searchText, setSearchText] = useState('');
  const [namePrefix, setNamePrefix] = useState('');

  useEffect(() => {
    const delayMs = searchText ? SEARCH_DEBOUNCE_MS : 0;
    const timeout = setTimeout(() => setNamePrefix(normalizeSearchText(searchText)), delayMs);
    return () => clearTimeout(timeout);
  }, [searchText]);

  const isSearching = namePrefix !== '';
  const result = usePagedLiveQuery((rowLimit) =>
    isSearching
      ? getNameSearchSource(memberId, namePrefix, rowLimit)
      : getHistorySource(memberId, resolveFilters(filters, today), rowLimit),
  );

  function applyFilters(nextFilters: TransactionFilters): void {
    setFilters(nextFilters);
    setSearchText('');
    setNamePrefix('');
  }

  return {
    result,
    filters: isSearching ? {} : filters,
    applyFilters,
    searchText,
    setSearchText,
    isSearching,
  };
}
