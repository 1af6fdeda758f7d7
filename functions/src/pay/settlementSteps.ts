import type { Query } from 'firebase-admin/firestore';
import type { CalendarDate } from '@/domain/calendar';
import { employers, type Employer } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import { getNextPeriod, getOpenPeriod } from '@/domain/pay/paySchedule';
import { isNetPayMissing } from '@/domain/pay/settlement';
import type { Database } from '../database/Database';
import { iteratePages } from '../database/paging';
import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/processDocuments';
import { settleMember } from './settleMember';

interface SettlementTotals {
  settledCount: number;
  creditedCents: number;
  failedCount: number;
}

function queryUnsettledPeriods(database: Database, employer: Employer): Query<PayPeriod> {
  return database
    .getCollection(payPeriods)
    .where('employerId', '==', employer.id)
    .where('status', '==', 'open');
}

/** Refuses and logs an error while `employer` requires net pay and a worker with wages has none. */
export async function assertNetPayComplete(
  { database, logger }: Dependencies,
  employer: Employer,
  payPeriodStart: CalendarDate,
): Promise<void> {
  if (!employer.requiresNetPay) return;

  const query = queryUnsettledPeriods(database, employer)
    .where('startDate', '==', payPeriodStart)
    .where('netPayCents', '==', null);
  let missingCount = 0;
  for await (const page of iteratePages(query)) {
    missingCount += page.filter((snapshot) => isNetPayMissing(snapshot.data(), employer)).length;
  }
  if (missingCount === 0) return;

  const refusal = new RefusalError(
    'net_pay_missing',
    `The period ${payPeriodStart} has no netPayCents for ${missingCount} of its workers`,
  );
  logger.error(`Settlement is blocked for employer ${employer.id}`, refusal);
  throw refusal;
}

/**
 * Moves `openPeriodStart` to the next period, unless a concurrent run has, and returns the updated
 * employer. Advances and shifts read the employer in their transactions, so none enters afterwards.
 */
export async function closeOpenPeriod(
  dependencies: Dependencies,
  employer: Employer,
): Promise<Employer> {
  const { database } = dependencies;
  await assertNetPayComplete(dependencies, employer, employer.openPeriodStart);

  return database.runTransaction(async (transaction) => {
    const { storedEmployer } = await transaction.read({
      required: { storedEmployer: database.getRef(employers, employer.id) },
    });
    if (storedEmployer.openPeriodStart !== employer.openPeriodStart) return storedEmployer;

    const nextPeriod = getNextPeriod(employer, getOpenPeriod(employer));
    const changes = { openPeriodStart: nextPeriod.startDate, nextPayday: nextPeriod.payday };
    transaction.update(employers, employer.id, changes);
    return { ...storedEmployer, ...changes };
  });
}

/** Pays every member who is not yet settled for a closed period of `employer`, oldest period first. */
export async function settleClosedPeriods(
  dependencies: Dependencies,
  employer: Employer,
): Promise<SettlementTotals> {
  const { database } = dependencies;
  const totals = { settledCount: 0, creditedCents: 0 };

  const { failedCount } = await processDocuments(dependencies, {
    name: 'settleMember',
    query: queryUnsettledPeriods(database, employer)
      .where('startDate', '<', employer.openPeriodStart)
      .orderBy('startDate'),
    async processDocument(payPeriod) {
      const creditedCents = await settleMember(database, payPeriod);
      if (creditedCents === null) return;
      totals.settledCount += 1;
      totals.creditedCents += creditedCents;
    },
  });
  return { ...totals, failedCount };
}
