import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { categorySchema } from '@/domain/categories';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { disputeStatusSchema } from '@/domain/disputes/dispute';
import { centsSchema } from '@/domain/money';

const transactionTypeSchema = z.enum([
  'card_purchase',
  'atm',
  'deposit',
  'advance',
  'p2p_in',
  'p2p_out',
  'etransfer_out',
  'cashback',
  'refund',
  'shortfall_cover',
  'shortfall_repayment',
]);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const employerDepositKindSchema = z.enum(['tip', 'bonus', 'commission']);

export const declineReasonSchema = z.enum([
  'insufficient_funds',
  'card_inactive',
  'card_locked',
  'card_lost',
  'card_replaced',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

const walletTransactionSchema = z.object({
  id: z.string(),
  walletId: z.string(),
  memberId: z.string(),
  type: transactionTypeSchema,
  /** Positive for a credit to the wallet, negative for a debit. */
  amountCents: centsSchema,
  status: z.enum(['pending', 'posted', 'failed', 'reversed']),
  category: categorySchema,
  cashbackCents: centsSchema,
  createdAt: timestampSchema,
  /** The employer, sender or recipient. Card rows have `merchant` instead. */
  counterpartyName: z.string().optional(),
  /** `merchant` or `counterpartyName`, normalized for prefix search. */
  searchName: z.string().optional(),
  /** The purchase of a refund or of cash back, or the row that caused a shortfall row. */
  relatedTransactionId: z.string().optional(),

  // Deposits and advances
  depositKind: z.enum([...employerDepositKindSchema.options, 'wages']).optional(),
  payPeriodStart: calendarDateSchema.optional(),
  payday: calendarDateSchema.optional(),

  // Transfers
  transferId: z.string().optional(),
  note: z.string().optional(),

  // Card
  merchant: z.string().optional(),
  merchantId: z.string().optional(),
  cardLast4: z.string().optional(),
  declineReason: declineReasonSchema.optional(),
  /** The part of the amount that the balance did not cover. */
  shortfallCents: centsSchema.optional(),
  /** The amount that the merchant first asked for, unsigned. A tip or a fuel hold changes it. */
  authorizedCents: centsSchema.optional(),
  /** Set while the row is pending: when the hold is released if no capture arrives. */
  holdExpiresAt: timestampSchema.optional(),
  /** Set while the row is reversed. */
  releaseReason: z.enum(['merchant_reversal', 'hold_expired']).optional(),
  /** What refunds and a dispute have returned of this purchase, unsigned. */
  refundedCents: centsSchema.optional(),

  // Cash back. A `cashback` row with a negative amount takes back the share of a refund.
  /** The partner's rate on the day of purchase. `cashbackCents` is 0 until the purchase posts. */
  cashbackRatePct: z.number().optional(),
  /** Set until `cashbackCents` has been credited. */
  cashbackDueAt: timestampSchema.optional(),

  // Disputes
  /** Set on a disputed purchase. The dispute has the ID of this row. */
  disputeStatus: disputeStatusSchema.optional(),
  /** Set on the `refund` row that credits a dispute, and on the negative one that offsets a later refund. */
  disputeId: z.string().optional(),
});

/** A row of a member's history. Variables name it `row`, because `transaction` is Firestore's. */
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;

export const transactions = defineCollection('transactions', walletTransactionSchema);

/** Returns what `row` contributes to the balance: its amount while pending or posted, otherwise 0. */
export function getBalanceEffectCents(
  row: Pick<WalletTransaction, 'amountCents' | 'status'>,
): number {
  return row.status === 'pending' || row.status === 'posted' ? row.amountCents : 0;
}
