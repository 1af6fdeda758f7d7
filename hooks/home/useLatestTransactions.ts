import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useSession } from '@/hooks/auth/useSession';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getLatestTransactionsSource } from '@/services/firebase/pay';

const ROW_COUNT = 5;

export function useLatestTransactions(): QueryResult<WalletTransaction[]> {
  return useLiveQuery(getLatestTransactionsSource(useSession().memberId, ROW_COUNT));
}
