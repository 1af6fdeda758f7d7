import type { WalletTransaction } from './transaction';

/** Returns whether `row` was declined or returned, so that its amount is not in the balance. */
export function isVoided(row: Pick<WalletTransaction, 'status'>): boolean {
  return row.status === 'failed' || row.status === 'reversed';
}

export function isCardDebit(row: Pick<WalletTransaction, 'type'>): boolean {
  return row.type === 'card_purchase' || row.type === 'atm';
}

/** Returns whether the member chooses the category of `row`. A linked refund has its purchase's. */
export function canEditCategory(row: WalletTransaction): boolean {
  return isCardDebit(row) || (row.type === 'refund' && row.relatedTransactionId === undefined);
}
