import type { ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import { getOpenPeriod } from '@/domain/pay/paySchedule';
import type { EmployerAdminCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';

/** Returns the settings and the earliest unsettled period of the caller's employer. */
export async function getEmployer(
  { database }: Dependencies,
  { employerId }: EmployerAdminCaller,
): Promise<ResponseOf<'getEmployer'>> {
  const employer = await database.getDocument(employers, employerId);
  return {
    ...employer,
    openPeriodEnd: getOpenPeriod(employer).endDate,
    createdAt: employer.createdAt.toISOString(),
  };
}
