import { transfers } from '@/domain/transfers/transfer';
import type { Dependencies } from '../dependencies';
import { processDocuments, type JobResult } from '../jobs/processDocuments';
import { requestCancellation } from './cancellation';
import { readETransfer } from './readETransfer';

/** Requests the cancellation of every unclaimed e-Transfer that has reached `expiresAt`. */
export function expireETransfers(dependencies: Dependencies): Promise<JobResult> {
  const { database, clock } = dependencies;
  return processDocuments(dependencies, {
    name: 'expireETransfers',
    query: database
      .getCollection(transfers)
      .where('finalizedAt', '==', null)
      .where('cancelRequestedAt', '==', null)
      .where('expiresAt', '<=', clock.getCurrentTime()),
    processDocument: ({ id }) =>
      database.runTransaction(async (transaction) => {
        requestCancellation(transaction, await readETransfer(dependencies, transaction, id));
      }),
  });
}
