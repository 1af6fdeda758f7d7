import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { transactions, type WalletTransaction } from '@/domain/transactions/transaction';
import { useSession } from '@/hooks/auth/useSession';
import { mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getRelatedRowsSource, getRowSource } from '@/services/firebase/transactions';

interface CachedRow {
  data: WalletTransaction;
  updatedAt: Date;
}

/** Returns the most recently confirmed copy of the row among all cached lists. */
function findCachedRow(queryClient: QueryClient, transactionId: string): CachedRow | undefined {
  const listStates = queryClient
    .getQueryCache()
    .findAll({ queryKey: [transactions.name, 'list'] })
    .map(({ state }) => state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);

  for (const { data, dataUpdatedAt } of listStates) {
    const row = (data as WalletTransaction[] | undefined)?.find(({ id }) => id === transactionId);
    if (row) return { data: row, updatedAt: new Date(dataUpdatedAt) };
  }
  return undefined;
}

/** The live row, or null for an unknown ID. A row that any list holds is ready at once, even offline. */
export function useTransactionRow(transactionId: string): QueryResult<WalletTransaction | null> {
  const result = useLiveQuery(getRowSource(useSession().memberId, transactionId));
  const cachedRow = findCachedRow(useQueryClient(), transactionId);

  if (cachedRow && result.status !== 'error') {
    return { ...cachedRow, status: 'ready', retry: result.retry };
  }
  return mapResult(result, ([row]) => row ?? null);
}

/** The rows that `row` caused, oldest first. Empty until they have loaded. */
export function useRelatedRows(row: WalletTransaction): WalletTransaction[] {
  const { data = [] } = useLiveQuery(getRelatedRowsSource(row));
  return [...data].sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
}
