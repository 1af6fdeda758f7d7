import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import { getOpenPeriod } from '@/domain/pay/paySchedule';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';

/** Creates an employer with an active agreement, without auto-pay and without required net pay. */
export async function createEmployer(
  { database, clock }: Dependencies,
  _caller: StaffCaller,
  request: RequestOf<'createEmployer'>,
): Promise<ResponseOf<'createEmployer'>> {
  const employerId = randomUUID();
  const nextPayday = getOpenPeriod(request).payday;
  await database.getRef(employers, employerId).create({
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
