import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';
import { wallets } from '@/domain/ledger/wallet';
import { transactions } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import { getWalletAccount, journalEntries } from './journal';

export interface WalletMismatch {
  walletId: string;
  balanceCents: number;
  journalCents: number;
  historyCents: number;
}

async function sumAmountCents<Document>(
  snapshot: Transaction,
  query: Query<Document>,
): Promise<number> {
  const result = await snapshot.get(
    query.aggregate({ totalCents: AggregateField.sum('amountCents') }),
  );
  return result.data().totalCents;
}

/**
 * Compares a balance with its journal and its history. The reads share one snapshot and take no lock,
 * so a concurrent payment is neither delayed nor reported as a mismatch.
 */
export function findWalletMismatch(
  database: Database,
  walletId: string,
): Promise<WalletMismatch | null> {
  const journal = database.getCollection(journalEntries);
  const account = getWalletAccount(walletId);
  const history = database
    .getCollection(transactions)
    .where('memberId', '==', walletId)
    .where('status', 'in', ['pending', 'posted']);

  return database.firestore.runTransaction(
    async (snapshot) => {
      const [wallet, creditCents, debitCents, historyCents] = await Promise.all([
        snapshot.get(database.getRef(wallets, walletId)),
        sumAmountCents(snapshot, journal.where('creditAccount', '==', account)),
        sumAmountCents(snapshot, journal.where('debitAccount', '==', account)),
        sumAmountCents(snapshot, history),
      ]);
      const balanceCents = wallet.data()?.balanceCents ?? 0;
      const journalCents = creditCents - debitCents;
      const isConsistent =
        balanceCents >= 0 && balanceCents === journalCents && balanceCents === historyCents;
      return isConsistent ? null : { walletId, balanceCents, journalCents, historyCents };
    },
    { readOnly: true },
  );
}
