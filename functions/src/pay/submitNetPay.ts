import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { members } from '@/domain/members/member';
import { netPayRowSchema, type NetPayResult, type NetPayRow } from '@/domain/pay/api';
import { createEmptyPayPeriod, getPayPeriodId, payPeriods } from '@/domain/pay/payPeriod';
import type { PeriodDates } from '@/domain/pay/paySchedule';
import type { EmployerAdminCaller } from '../callables/caller';
import { processBatch } from '../callables/processBatch';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { getWorkerId } from '../members/memberContacts';
import { assertAccountOpen } from './assertAccountOpen';
import { assertPeriodStarted, getRequestedPeriod } from './requestedPeriod';

/** Stores each worker's wages after deductions. A figure can be replaced until its worker is settled. */
export async function submitNetPay(
  { database, clock }: Dependencies,
  { employerId }: EmployerAdminCaller,
  request: RequestOf<'submitNetPay'>,
): Promise<ResponseOf<'submitNetPay'>> {
  const employer = await database.getDocument(employers, employerId);
  const dates = getRequestedPeriod(employer, request.payPeriodStart);
  assertPeriodStarted(employer, dates, clock.getCurrentTime());

  return processBatch({
    rows: request.payments,
    rowSchema: netPayRowSchema,
    getKey: (row) => row.contact,
    processRow: (row) => saveNetPay(database, employerId, dates, row),
  });
}

async function saveNetPay(
  database: Database,
  employerId: string,
  dates: PeriodDates,
  { contact, netPayCents }: NetPayRow,
): Promise<NetPayResult> {
  const memberId = await getWorkerId(database, employerId, contact);

  return database.runTransaction(async (transaction) => {
    const { employer, member, storedPeriod } = await transaction.read({
      required: {
        employer: database.getRef(employers, employerId),
        member: database.getRef(members, memberId),
      },
      optional: {
        storedPeriod: database.getRef(payPeriods, getPayPeriodId(memberId, dates.startDate)),
      },
    });
    const payPeriod = storedPeriod ?? createEmptyPayPeriod(member, dates);
    if (payPeriod.netPayCents === netPayCents) return { outcome: 'unchanged' };

    // A worker without totals has nothing to settle, so closing the period completes it for them.
    const isSettled = storedPeriod
      ? storedPeriod.status === 'settled'
      : dates.startDate < employer.openPeriodStart;
    if (isSettled) {
      throw new RefusalError('pay_period_settled', `The period ${dates.startDate} is settled`);
    }
    assertAccountOpen(member);

    transaction.set(payPeriods, { ...payPeriod, netPayCents });
    return { outcome: payPeriod.netPayCents === null ? 'created' : 'corrected' };
  });
}
