import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { countDaysBetween, getDateInTimeZone } from '@/domain/calendar';
import { employers } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { getOpenPeriod } from '@/domain/pay/paySchedule';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';

const MAX_DAYS_UNTIL_FIRST_PERIOD = 366;

/** Creates an employer with an active agreement, without auto-pay and without required net pay. */
export async function createEmployer(
  { database, clock }: Dependencies,
  _caller: StaffCaller,
  request: RequestOf<'createEmployer'>,
): Promise<ResponseOf<'createEmployer'>> {
  const today = getDateInTimeZone(clock.getCurrentTime(), request.timeZone);
  if (countDaysBetween(today, request.openPeriodStart) > MAX_DAYS_UNTIL_FIRST_PERIOD) {
    throw new RefusalError(
      'invalid_request',
      `openPeriodStart: Expected a date at most ${MAX_DAYS_UNTIL_FIRST_PERIOD} days after ${today}`,
    );
  }

  const employerId = randomUUID();
  const nextPayday = getOpenPeriod(request).payday;
  await database.getRef(employers, employerId).set({
    ...request,
    id: employerId,
    nextPayday,
    agreementActive: true,
    autoPayEnabled: false,
    requiresNetPay: false,
    createdAt: clock.getCurrentTime(),
  });
  return { employerId, nextPayday };
}
