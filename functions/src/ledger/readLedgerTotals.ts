import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import { getBalanceEffectCents, transactions } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import { iteratePages } from '../database/paging';
import type { Dependencies } from '../dependencies';
import type { Logger } from '../gateways/logger';
import { addCents } from './accountTotals';
import { journalEntries } from './journal';

const DOCUMENT_PAGE_SIZE = 5_000;

export interface WalletPage {
  /** Null for the first page. */
  startWalletId: string | null;
  pageSize: number;
  /** From `getReadTime`. */
  readTime: Timestamp;
}

export interface LedgerTotals {
  walletById: Map<string, Wallet>;
  /** Credits minus debits. */
  journalCentsByAccount: Map<string, number>;
  historyCentsByWalletId: Map<string, number>;
  closedMemberIds: Set<string>;
  malformedDocumentCount: number;
  /** The start of the next page, or null after the last. */
  nextWalletId: string | null;
}

/** Returns the database's current time. Firestore serves reads at that time for one hour. */
export async function getReadTime(database: Database): Promise<Timestamp> {
  const { readTime } = await database.getCollection(wallets).limit(1).get();
  return readTime;
}

/**
 * Sums the ledger of one page of wallets as it was at `page.readTime`, without a lock, so a
 * concurrent payment is neither delayed nor half counted.
 */
export function readLedgerTotals(
  dependencies: Dependencies,
  page: WalletPage,
): Promise<LedgerTotals> {
  return dependencies.database.firestore.runTransaction(
    (transaction) => sumLedger(dependencies, transaction, page),
    { readOnly: true, readTime: page.readTime },
  );
}

async function sumLedger(
  { database, logger }: Dependencies,
  transaction: Transaction,
  { startWalletId, pageSize }: WalletPage,
): Promise<LedgerTotals> {
  const documentId = FieldPath.documentId();
  const walletQuery = selectRange(database.getCollection(wallets), documentId, startWalletId, null);
  const { docs } = await transaction.get(walletQuery.limit(pageSize + 1));
  const walletSnapshots = docs.slice(0, pageSize);
  const pageWallets = parseDocuments(logger, walletSnapshots);
  const totals: LedgerTotals = {
    walletById: new Map(pageWallets.map((wallet) => [wallet.id, wallet])),
    journalCentsByAccount: new Map(),
    historyCentsByWalletId: new Map(),
    closedMemberIds: new Set(),
    malformedDocumentCount: walletSnapshots.length - pageWallets.length,
    nextWalletId: docs[pageSize]?.id ?? null,
  };

  // The ranges of the pages leave no gap, so they include money whose wallet document is missing.
  async function visitDocuments<Document>(
    query: Query<Document>,
    walletIdField: string | FieldPath,
    visitDocument: (document: Document) => void,
  ): Promise<void> {
    const rangeQuery = selectRange(query, walletIdField, startWalletId, totals.nextWalletId);
    const pages = iteratePages(rangeQuery, { pageSize: DOCUMENT_PAGE_SIZE, transaction });
    for await (const snapshots of pages) {
      const documents = parseDocuments(logger, snapshots);
      documents.forEach(visitDocument);
      totals.malformedDocumentCount += snapshots.length - documents.length;
    }
  }

  const closedMembers = database.getCollection(members).where('status', '==', 'closed');
  await Promise.all([
    visitDocuments(database.getCollection(journalEntries), 'memberId', (entry) => {
      addCents(totals.journalCentsByAccount, entry.creditAccount, entry.amountCents);
      addCents(totals.journalCentsByAccount, entry.debitAccount, -entry.amountCents);
    }),
    visitDocuments(database.getCollection(transactions), 'walletId', (row) => {
      addCents(totals.historyCentsByWalletId, row.walletId, getBalanceEffectCents(row));
    }),
    visitDocuments(closedMembers, documentId, (member) => {
      totals.closedMemberIds.add(member.id);
    }),
  ]);
  return totals;
}

/** Limits `query` to `startId` <= `field` < `endId`. A null bound is open. It selects only strings. */
function selectRange<Document>(
  query: Query<Document>,
  field: string | FieldPath,
  startId: string | null,
  endId: string | null,
): Query<Document> {
  let rangeQuery = query.orderBy(field);
  if (startId !== null) rangeQuery = rangeQuery.where(field, '>=', startId);
  else if (typeof field === 'string') rangeQuery = rangeQuery.where(field, '>=', '');
  if (endId !== null) rangeQuery = rangeQuery.where(field, '<', endId);
  return rangeQuery;
}

/** Logs and skips a malformed document, which would otherwise stop every run at the same page. */
function parseDocuments<Document>(
  logger: Logger,
  snapshots: QueryDocumentSnapshot<Document>[],
): Document[] {
  return snapshots.flatMap((snapshot) => {
    try {
      return [snapshot.data()];
    } catch (error) {
      logger.error(`reconcileLedger failed for document ${snapshot.ref.path}`, error);
      return [];
    }
  });
}
