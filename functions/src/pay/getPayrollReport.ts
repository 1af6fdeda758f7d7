import type { RequestOf, ResponseOf } from '@/domain/api';
import { employers, type Employer } from '@/domain/employers/employer';
import { members, type Member } from '@/domain/members/member';
import type { PayrollReportRow } from '@/domain/pay/api';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import { calculateSettlement, isNetPayMissing } from '@/domain/pay/settlement';
import type { EmployerAdminCaller } from '../callables/caller';
import { listDocuments } from '../database/paging';
import type { Dependencies } from '../dependencies';
import { getRequestedPeriod } from './requestedPeriod';

const nameCollator = new Intl.Collator('en-CA');

/** Returns the totals of each worker with shifts, net pay or a carry-over in the period, by name. */
export async function getPayrollReport(
  { database }: Dependencies,
  { employerId }: EmployerAdminCaller,
  { payPeriodStart }: RequestOf<'getPayrollReport'>,
): Promise<ResponseOf<'getPayrollReport'>> {
  const employer = await database.getDocument(employers, employerId);
  const period = getRequestedPeriod(employer, payPeriodStart);
  const [workers, workerPeriods] = await Promise.all([
    listDocuments(database.getCollection(members).where('employerId', '==', employerId)),
    listDocuments(
      database
        .getCollection(payPeriods)
        .where('employerId', '==', employerId)
        .where('startDate', '==', payPeriodStart),
    ),
  ]);

  const periodByMemberId = new Map(
    workerPeriods.map((payPeriod) => [payPeriod.memberId, payPeriod]),
  );
  const rows = workers.flatMap((member) => {
    const payPeriod = periodByMemberId.get(member.id);
    return payPeriod ? [buildReportRow(employer, member, payPeriod)] : [];
  });
  rows.sort((first, second) => nameCollator.compare(first.displayName, second.displayName));
  return { period, members: rows };
}

function buildReportRow(
  employer: Employer,
  member: Member,
  payPeriod: PayPeriod,
): PayrollReportRow {
  const isOpen = payPeriod.status === 'open';
  return {
    memberId: member.id,
    displayName: member.displayName,
    contact: member.contact,
    status: payPeriod.status,
    grossCents: payPeriod.approvedGrossCents,
    netPayCents: payPeriod.netPayCents,
    advancedCents: payPeriod.advancedCents,
    carriedInCents: payPeriod.carriedInCents,
    creditedCents: payPeriod.creditedCents,
    carryoverCents: payPeriod.carryoverCents,
    unrecoveredCents: payPeriod.unrecoveredCents,
    dueCents: isOpen ? calculateSettlement(payPeriod, member.status).creditedCents : 0,
    isNetPayMissing: isOpen && isNetPayMissing(payPeriod, employer),
  };
}
