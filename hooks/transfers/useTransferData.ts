import { calculateRemainingLimits, type RemainingLimits } from '@/domain/transfers/limits';
import type { TransferReceipt } from '@/domain/transfers/receipt';
import { listRecentRecipients, type RecentRecipient } from '@/domain/transfers/recentRecipients';
import type { Transfer } from '@/domain/transfers/transfer';
import { useEmployer } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/auth/useSession';
import { useTodayInTimeZone } from '@/hooks/common/useTodayInTimeZone';
import { combineResults, mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import {
  getETransferUsageSource,
  getRecentTransfersSource,
  getTransferSource,
} from '@/services/firebase/transfers';

/** The data is null unless the member sent a transfer with the ID `transferId`. */
export function useTransferReceipt(transferId: string): QueryResult<TransferReceipt | null> {
  const result = useLiveQuery(getTransferSource(useSession().memberId, transferId));
  return mapResult(result, ([receipt]) => receipt ?? null);
}

export function useRecentRecipients(kind: Transfer['kind']): QueryResult<RecentRecipient[]> {
  const result = useLiveQuery(getRecentTransfersSource(useSession().memberId, kind));
  return mapResult(result, listRecentRecipients);
}

/** The e-Transfer limits, which reset at midnight in the employer's time zone. */
export function useRemainingLimits(): QueryResult<RemainingLimits> {
  const employer = useEmployer();
  const usages = useLiveQuery(getETransferUsageSource(useSession().memberId));
  const today = useTodayInTimeZone(employer.data?.timeZone);

  return mapResult(combineResults({ employer, usages }), ({ usages: [usage] }) =>
    calculateRemainingLimits(usage ?? null, today),
  );
}
