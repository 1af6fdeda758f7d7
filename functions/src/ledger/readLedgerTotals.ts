import type { Query, Transaction } from 'firebase-admin/firestore';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import { getBalanceEffectCents, transactions } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import { iteratePages } from '../database/paging';
import { journalEntries } from './journal';

const PAGE_SIZE = 5_000;

export interface LedgerTotals {
  walletById: Map<string, Wallet>;
  /** Credits minus debits. */
  journalCentsByAccount: Map<string, number>;
  historyCentsByWalletId: Map<string, number>;
  closedMemberIds: Set<string>;
}

/**
 * Sums the whole ledger as it was at one instant, in one pass and without a lock, so a concurrent
 * payment is neither delayed nor half counted. Firestore serves a `readTime` for one hour.
 */
export async function readLedgerTotals(database: Database): Promise<LedgerTotals> {
  const { readTime } = await database.getCollection(wallets).limit(1).get();
  return database.firestore.runTransaction((transaction) => sumLedger(database, transaction), {
    readOnly: true,
    readTime,
  });
}

async function sumLedger(database: Database, transaction: Transaction): Promise<LedgerTotals> {
  const totals: LedgerTotals = {
    walletById: new Map(),
    journalCentsByAccount: new Map(),
    historyCentsByWalletId: new Map(),
    closedMemberIds: new Set(),
  };

  async function visitDocuments<Document>(
    query: Query<Document>,
    visitDocument: (document: Document) => void,
  ): Promise<void> {
    for await (const page of iteratePages(query, { pageSize: PAGE_SIZE, transaction })) {
      for (const snapshot of page) visitDocument(snapshot.data());
    }
  }

  await Promise.all([
    visitDocuments(database.getCollection(wallets), (wallet) => {
      totals.walletById.set(wallet.id, wallet);
    }),
    visitDocuments(database.getCollection(journalEntries), (entry) => {
      addCents(totals.journalCentsByAccount, entry.creditAccount, entry.amountCents);
      addCents(totals.journalCentsByAccount, entry.debitAccount, -entry.amountCents);
    }),
    visitDocuments(database.getCollection(transactions), (row) => {
      addCents(totals.historyCentsByWalletId, row.walletId, getBalanceEffectCents(row));
    }),
    visitDocuments(database.getCollection(members).where('status', '==', 'closed'), (member) => {
      totals.closedMemberIds.add(member.id);
    }),
  ]);
  return totals;
}

function addCents(centsByKey: Map<string, number>, key: string, cents: number): void {
  centsByKey.set(key, (centsByKey.get(key) ?? 0) + cents);
}
