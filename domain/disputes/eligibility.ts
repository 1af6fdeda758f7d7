import type { WalletTransaction } from '@/domain/transactions/transaction';

/** Returns whether `row` is a posted card transaction with an unrefunded amount and no dispute. */
export function canOpenDispute(row: WalletTransaction): boolean {
  return (
    (row.type === 'card_purchase' || row.type === 'atm') &&
    row.status === 'posted' &&
    row.disputeStatus === undefined &&
    (row.refundedCents ?? 0) < -row.amountCents
  );
}
