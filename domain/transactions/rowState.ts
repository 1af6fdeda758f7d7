import type { WalletTransaction } from './transaction';

/** Returns whether `row` was declined or returned, so that its amount is not in the balance. */
export function isVoided(row: Pick<WalletTransaction, 'status'>): boolean {
  return row.status === 'failed' || row.status === 'reversed';
}
