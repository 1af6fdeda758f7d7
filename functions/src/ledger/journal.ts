import { randomUUID } from 'node:crypto';
import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';

const journalEntrySchema = z.object({
  id: z.string(),
  /** The account that the money leaves. */
  debitAccount: z.string(),
  /** The account that the money enters. */
  creditAccount: z.string(),
  amountCents: z.number().int().positive(),
  /** The owner of the wallet on one side of the entry. */
  memberId: z.string(),
  transactionId: z.string(),
  createdAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Append-only. Every entry is between one wallet and one account that stores no balance. */
export const journalEntries = defineCollection('journalEntries', journalEntrySchema);

export const providerAccounts = {
  card: 'provider:card',
  cashback: 'provider:cashback',
  disputes: 'provider:disputes',
  eTransfer: 'provider:etransfer',
  shortfall: 'provider:shortfall',
  /** Both halves of a member transfer commit together, so this account always sums to 0. */
  memberTransfers: 'provider:member-transfers',
} as const;

export type CounterpartyAccount =
  (typeof providerAccounts)[keyof typeof providerAccounts] | `employer:${string}`;

export function getEmployerAccount(employerId: string): CounterpartyAccount {
  return `employer:${employerId}`;
}

export function getWalletAccount(walletId: string): string {
  return `wallet:${walletId}`;
}

/** Journals a change of `changeCents` (signed, not 0) in the wallet of `row`. */
export function addJournalEntry(
  transaction: DatabaseTransaction,
  row: WalletTransaction,
  counterpartyAccount: CounterpartyAccount,
  changeCents: number,
): void {
  const walletAccount = getWalletAccount(row.walletId);
  transaction.create(journalEntries, {
    id: randomUUID(),
    debitAccount: changeCents > 0 ? counterpartyAccount : walletAccount,
    creditAccount: changeCents > 0 ? walletAccount : counterpartyAccount,
    amountCents: Math.abs(changeCents),
    memberId: row.memberId,
    transactionId: row.id,
    createdAt: transaction.now,
  });
}
