import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useSession } from '@/hooks/auth/useSession';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getHistorySource } from '@/services/firebase/transactions';

const ROW_COUNT = 5;

export function useLatestTransactions(): QueryResult<WalletTransaction[]> {
  return useLiveQuery(getHistorySource(useSession().memberId, {}, ROW_COUNT));
}
