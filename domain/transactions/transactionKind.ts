import type { TransactionType, WalletTransaction } from './transaction';

/** A row's type, refined by what caused it and by the direction of its amount. */
export type TransactionKind =
  | TransactionType
  | NonNullable<WalletTransaction['depositKind']>
  | 'cashback_return'
  | 'dispute_credit'
  | 'dispute_offset';

export type TransactionKindFields = Pick<
  WalletTransaction,
  'type' | 'amountCents' | 'depositKind' | 'disputeId'
>;

export function getTransactionKind(row: TransactionKindFields): TransactionKind {
  const isDebit = row.amountCents < 0;
  if (row.depositKind) return row.depositKind;
  if (row.disputeId) return isDebit ? 'dispute_offset' : 'dispute_credit';
  return row.type === 'cashback' && isDebit ? 'cashback_return' : row.type;
}
