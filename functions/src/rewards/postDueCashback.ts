import {
  getCashbackCents,
  getUnpaidCashbackCents,
  type Authorization,
} from '@/domain/transactions/authorization';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { processDocuments, type JobResult } from '../jobs/processDocuments';
import { addNotification } from '../notifications/addNotification';
import { cardAuthorizations, readPurchase } from '../transactions/purchase';
import { updatePurchase } from '../transactions/updatePurchase';

/** Credits the unpaid cash back of one purchase, if it is due. */
export function postCashback(
  database: Database,
  { id, memberId }: Pick<Authorization, 'id' | 'memberId'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const purchase = await readPurchase(database, transaction, { id, memberId });
    const { authorization } = purchase;
    const { offer, cashbackDueAt } = authorization;
    if (!offer || !cashbackDueAt || cashbackDueAt > transaction.now) return;

    await updatePurchase(database, transaction, purchase, {
      changes: { cashbackPaidCents: getCashbackCents(authorization) },
    });
    addNotification(transaction, memberId, {
      kind: 'cashback',
      transactionId: id,
      amountCents: getUnpaidCashbackCents(authorization),
      brand: offer.brand,
    });
  });
}

/** Credits the cash back of every purchase whose settlement window has ended. */
export function postDueCashback(dependencies: Dependencies): Promise<JobResult> {
  const { database, clock } = dependencies;
  return processDocuments(dependencies, {
    name: 'postDueCashback',
    query: database
      .getCollection(cardAuthorizations)
      .where('cashbackDueAt', '<=', clock.getCurrentTime()),
    processDocument: (authorization) => postCashback(database, authorization),
  });
}
