import type { Authorization } from '@/domain/transactions/authorization';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { processDocuments, type JobResult } from '../jobs/processDocuments';
import { cardAuthorizations, readPurchase } from './purchase';
import { updatePurchase } from './updatePurchase';

/** Releases the hold of one purchase, if it has expired. */
export function releaseExpiredHold(
  database: Database,
  key: Pick<Authorization, 'id' | 'memberId'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const purchase = await readPurchase(database, transaction, key);
    const { authorizedCents, holdExpiresAt } = purchase.authorization;
    if (!holdExpiresAt || holdExpiresAt > transaction.now) return;

    await updatePurchase(database, transaction, purchase, {
      changes: { reversedCents: authorizedCents, isExpired: true },
    });
  });
}

/** Returns to the wallets the holds that no capture followed in time. */
export function releaseExpiredHolds(dependencies: Dependencies): Promise<JobResult> {
  const { database, clock } = dependencies;
  return processDocuments(dependencies, {
    name: 'releaseExpiredHolds',
    query: database
      .getCollection(cardAuthorizations)
      .where('holdExpiresAt', '<=', clock.getCurrentTime()),
    processDocument: (authorization) => releaseExpiredHold(database, authorization),
  });
}
