import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import type { EmployerAdminCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { assertPeriodStarted, getRequestedPeriod } from './requestedPeriod';
import { assertNetPayComplete, closeOpenPeriod, settleClosedPeriods } from './settlementSteps';

/** Closes the open period and pays its members. For a closed period, it pays those who are left. */
export async function settlePayPeriod(
  dependencies: Dependencies,
  { employerId }: EmployerAdminCaller,
  { payPeriodStart }: RequestOf<'settlePayPeriod'>,
): Promise<ResponseOf<'settlePayPeriod'>> {
  const { database, clock } = dependencies;
  let employer = await database.getDocument(employers, employerId);
  assertPeriodStarted(
    employer,
    getRequestedPeriod(employer, payPeriodStart),
    clock.getCurrentTime(),
  );
  if (payPeriodStart > employer.openPeriodStart) {
    throw new RefusalError(
      'pay_period_invalid',
      `The period ${employer.openPeriodStart} must be settled before payPeriodStart ${payPeriodStart}`,
    );
  }

  if (payPeriodStart === employer.openPeriodStart) {
    employer = await closeOpenPeriod(dependencies, employer);
  }
  const { failedCount, ...totals } = await settleClosedPeriods(dependencies, employer);
  if (failedCount > 0) {
    await assertNetPayComplete(dependencies, employer, payPeriodStart);
    throw new RefusalError(
      'unavailable',
      `Settlement failed for ${failedCount} of the workers; repeat the request to resume it`,
    );
  }
  return { ...totals, nextPayday: employer.nextPayday };
}
