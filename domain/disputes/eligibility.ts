import { isCardDebit } from '@/domain/transactions/rowState';
import type { WalletTransaction } from '@/domain/transactions/transaction';

/** Returns whether `row` is a posted card transaction with an unrefunded amount and no dispute. */
export function canOpenDispute(row: WalletTransaction): boolean {
  return (
    isCardDebit(row) &&
    row.status === 'posted' &&
    row.disputeStatus === undefined &&
    (row.refundedCents ?? 0) < -row.amountCents
  );
}
