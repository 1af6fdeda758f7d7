import { isCardDebit } from './rowState';
import type { DeclineReason, WalletTransaction } from './transaction';
import { getTransactionKind, type TransactionKind } from './transactionKind';

/** Something about a row that its detail screen explains. */
export type Explanation =
  | DeclineReason
  | NonNullable<WalletTransaction['releaseReason']>
  | 'hold'
  | 'captured_more'
  | 'captured_less'
  | 'purchase_refunded'
  | 'purchase_shortfall'
  | 'cashback_after_posting'
  | 'cashback_due'
  | 'cashback_credited'
  | 'cashback'
  | 'cashback_return'
  | 'refund'
  | 'dispute_credit'
  | 'dispute_offset'
  | 'shortfall_cover'
  | 'shortfall_repayment'
  | 'employer_deposit'
  | 'wages'
  | 'advance'
  | 'etransfer_pending'
  | 'etransfer_completed'
  | 'etransfer_returned';

const explanationByKind: Partial<Record<TransactionKind, Explanation>> = {
  tip: 'employer_deposit',
  bonus: 'employer_deposit',
  commission: 'employer_deposit',
  wages: 'wages',
  advance: 'advance',
  cashback: 'cashback',
  cashback_return: 'cashback_return',
  refund: 'refund',
  dispute_credit: 'dispute_credit',
  dispute_offset: 'dispute_offset',
  shortfall_cover: 'shortfall_cover',
  shortfall_repayment: 'shortfall_repayment',
};

function explainCardAmount(row: WalletTransaction): Explanation | undefined {
  if (row.status === 'pending') return 'hold';
  if (row.status !== 'posted') return row.declineReason ?? row.releaseReason;

  const capturedCents = -row.amountCents;
  if (row.authorizedCents === undefined || row.authorizedCents === capturedCents) return undefined;
  return capturedCents > row.authorizedCents ? 'captured_more' : 'captured_less';
}

function explainCashback(row: WalletTransaction): Explanation | undefined {
  if (row.cashbackCents > 0) return row.cashbackDueAt ? 'cashback_due' : 'cashback_credited';
  return row.status === 'pending' && row.cashbackRatePct ? 'cashback_after_posting' : undefined;
}

function explainETransfer({ status }: WalletTransaction): Explanation {
  if (status === 'pending') return 'etransfer_pending';
  return status === 'posted' ? 'etransfer_completed' : 'etransfer_returned';
}

function explainCardDebit(row: WalletTransaction): (Explanation | undefined)[] {
  // `refundedCents` includes the credit of an approved dispute, whose outcome is shown separately.
  const isRefunded = row.refundedCents !== undefined && row.disputeStatus !== 'approved';
  return [
    explainCardAmount(row),
    row.shortfallCents ? 'purchase_shortfall' : undefined,
    isRefunded ? 'purchase_refunded' : undefined,
    explainCashback(row),
  ];
}

/** Returns the explanations that apply to `row`, the most important first. */
export function listExplanations(row: WalletTransaction): Explanation[] {
  if (row.type === 'etransfer_out') return [explainETransfer(row)];
  const explanations = isCardDebit(row)
    ? explainCardDebit(row)
    : [explanationByKind[getTransactionKind(row)]];
  return explanations.filter((explanation) => explanation !== undefined);
}
