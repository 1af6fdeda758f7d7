import type { Timestamp } from 'firebase-admin/firestore';
import { transactions } from '@/domain/transactions/transaction';
import type { Dependencies } from '../dependencies';
import { journalEntries } from './journal';

/** Counts and logs the journal entries and history rows that no page reads, for lack of a wallet ID. */
export function countUnassignedDocuments(
  { database: { firestore }, logger }: Dependencies,
  readTime: Timestamp,
): Promise<number> {
  return firestore.runTransaction(
    async (transaction) => {
      // No query selects a missing field, but `>= ''` selects every string.
      async function countWithoutString(collectionName: string, field: string): Promise<number> {
        const collection = firestore.collection(collectionName);
        const total = await transaction.get(collection.count());
        const assigned = await transaction.get(collection.where(field, '>=', '').count());
        const documentCount = total.data().count - assigned.data().count;
        if (documentCount > 0) {
          logger.error(`Documents in ${collectionName} have no ${field}`, { documentCount });
        }
        return documentCount;
      }

      const entryCount = await countWithoutString(journalEntries.name, 'memberId');
      const rowCount = await countWithoutString(transactions.name, 'walletId');
      return entryCount + rowCount;
    },
    { readOnly: true, readTime },
  );
}
