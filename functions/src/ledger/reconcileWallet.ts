import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';
import type { WalletTotals } from '@/domain/ledger/api';
import { wallets } from '@/domain/ledger/wallet';
import { transactions } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import { getWalletAccount, journalEntries } from './journal';

export function isWalletConsistent({
  balanceCents,
  journalCents,
  historyCents,
}: WalletTotals): boolean {
  return balanceCents >= 0 && balanceCents === journalCents && balanceCents === historyCents;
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
): Promise<WalletTotals | null> {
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
      const totals = {
        walletId,
        balanceCents,
        journalCents: creditCents - debitCents,
        historyCents,
      };
      return isWalletConsistent(totals) ? null : totals;
    },
    { readOnly: true },
  );
}
