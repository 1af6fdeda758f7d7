import type { Employer } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import type { Member } from '@/domain/members/member';
import type { ShiftRow } from '@/domain/pay/api';
import { payPeriods, type PayPeriod } from '@/domain/pay/payPeriod';
import { getPayablePeriod, getPeriodContaining } from '@/domain/pay/paySchedule';
import { getApprovedCents, type Shift } from '@/domain/pay/shift';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { readPayPeriod } from './readPayPeriod';

interface ShiftChange {
  employer: Employer;
  member: Member;
  storedShift: Shift | null;
  row: ShiftRow;
}

interface WageUpdate {
  /** The updated totals of the period that pays the shift. */
  payPeriod: PayPeriod;
  changeCents: number;
}

/** Replaces `storedShift` with `row` in the member's period totals, unless it has been paid. */
export async function updateWages(
  database: Database,
  transaction: DatabaseTransaction,
  { employer, member, storedShift, row }: ShiftChange,
): Promise<WageUpdate> {
  const payablePeriod = await readPayPeriod(
    database,
    transaction,
    member,
    getPayablePeriod(employer, row.date),
  );
  const approvedCents = getApprovedCents(row);
  if (storedShift?.status !== 'approved') {
    return addWages(transaction, payablePeriod, approvedCents);
  }

  const storedDates = getPeriodContaining(employer, storedShift.payPeriodStart);
  const storedPeriod = await readPayPeriod(database, transaction, member, storedDates);
  if (storedPeriod.status === 'settled') {
    throw new RefusalError(
      'shift_already_paid',
      `externalId ${row.externalId} was paid with the period ${storedPeriod.startDate}`,
    );
  }

  // A closed period takes no new shifts, but it keeps a corrected one until the member is settled.
  const isInClosedPeriod =
    storedPeriod.startDate < employer.openPeriodStart && row.date <= storedPeriod.endDate;
  if (isInClosedPeriod || storedPeriod.id === payablePeriod.id) {
    return addWages(transaction, storedPeriod, approvedCents - storedShift.grossCents);
  }
  addWages(transaction, storedPeriod, -storedShift.grossCents);
  return addWages(transaction, payablePeriod, approvedCents);
}

function addWages(
  transaction: DatabaseTransaction,
  period: PayPeriod,
  changeCents: number,
): WageUpdate {
  const payPeriod = { ...period, approvedGrossCents: period.approvedGrossCents + changeCents };
  transaction.set(payPeriods, payPeriod);
  return { payPeriod, changeCents };
}
