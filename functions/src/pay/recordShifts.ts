import type { RequestOf, ResponseOf } from '@/domain/api';
import { getDateInTimeZone } from '@/domain/calendar';
import type { Employer } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { shiftRowSchema, type ShiftResult, type ShiftRow } from '@/domain/pay/api';
import { shifts, type Shift } from '@/domain/pay/shift';
import type { EmployerAdminCaller } from '../callables/caller';
import { processBatch } from '../callables/processBatch';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { deriveUuid } from '../hashing';
import { getWorkerId } from '../members/memberContacts';
import { assertAccountOpen } from './assertAccountOpen';
import { getWorkerRefs } from './getWorkerRefs';
import { releaseEarnedPay } from './releaseEarnedPay';
import { updateWages } from './updateWages';

type CorrectionOptions = Omit<RequestOf<'recordShifts'>, 'shifts'>;

/** Creates, approves or corrects each shift and keeps the wages of its period equal to its shifts. */
export function recordShifts(
  { database }: Dependencies,
  { employerId }: EmployerAdminCaller,
  { shifts: rows, ...options }: RequestOf<'recordShifts'>,
): Promise<ResponseOf<'recordShifts'>> {
  return processBatch({
    rows,
    rowSchema: shiftRowSchema,
    getKey: (row) => row.contact,
    processRow: (row) => recordShift(database, employerId, row, options),
  });
}

async function recordShift(
  database: Database,
  employerId: string,
  row: ShiftRow,
  options: CorrectionOptions,
): Promise<ShiftResult> {
  const { contact, ...fields } = row;
  const memberId = await getWorkerId(database, employerId, contact);
  const shiftId = deriveUuid('shift', employerId, row.externalId);

  return database.runTransaction(async (transaction) => {
    const { employer, member, wallet, storedShift } = await transaction.read({
      required: getWorkerRefs(database, employerId, memberId),
      optional: { storedShift: database.getRef(shifts, shiftId) },
    });
    if (storedShift) {
      assertNoConflict(storedShift, memberId, row, options);
      if (isSameShift(storedShift, row)) {
        return { shiftId, outcome: 'unchanged', payPeriodStart: storedShift.payPeriodStart };
      }
    }
    assertAccountOpen(member);
    assertNotInFuture(row, employer, transaction.now);

    const { payPeriod, changeCents } = await updateWages(database, transaction, {
      employer,
      member,
      storedShift,
      row,
    });
    const payPeriodStart = payPeriod.startDate;
    transaction.set(shifts, {
      ...fields,
      ...getShiftHistory(storedShift, row, transaction.now),
      id: shiftId,
      memberId,
      employerId,
      payPeriodStart,
    });
    if (changeCents > 0) releaseEarnedPay(transaction, { employer, member, wallet, payPeriod });

    const isNetPayOutdated = changeCents !== 0 && payPeriod.netPayCents !== null;
    const result = { shiftId, payPeriodStart, ...(isNetPayOutdated && { isNetPayOutdated }) };
    if (!storedShift) return { ...result, outcome: 'created' };
    const previous = { date: storedShift.date, grossCents: storedShift.grossCents };
    return { ...result, outcome: 'corrected', previous };
  });
}

function assertNoConflict(
  shift: Shift,
  memberId: string,
  row: ShiftRow,
  { allowCorrections = true, allowDateChanges = true }: CorrectionOptions,
): void {
  if (shift.memberId !== memberId) {
    throw new RefusalError(
      'external_id_conflict',
      `externalId ${row.externalId} is a shift of another worker`,
    );
  }
  if (!allowCorrections && shift.grossCents !== row.grossCents) {
    throw new RefusalError(
      'external_id_conflict',
      `externalId ${row.externalId} has grossCents ${shift.grossCents}, and allowCorrections is false`,
    );
  }
  if (!allowDateChanges && shift.date !== row.date) {
    throw new RefusalError(
      'external_id_conflict',
      `externalId ${row.externalId} has date ${shift.date}, and allowDateChanges is false`,
    );
  }
}

function assertNotInFuture({ date }: ShiftRow, employer: Employer, now: Date): void {
  const today = getDateInTimeZone(now, employer.timeZone);
  if (date > today) {
    throw new RefusalError(
      'shift_in_future',
      `date ${date} is after the employer's current date ${today}`,
    );
  }
}

function isSameShift(shift: Shift, row: ShiftRow): boolean {
  return (
    shift.date === row.date &&
    shift.hours === row.hours &&
    shift.grossCents === row.grossCents &&
    shift.status === row.status
  );
}

function getShiftHistory(
  storedShift: Shift | null,
  row: ShiftRow,
  now: Date,
): Pick<Shift, 'createdAt' | 'previousGrossCents' | 'correctedAt'> {
  if (!storedShift) return { createdAt: now, previousGrossCents: null, correctedAt: null };

  const { createdAt, grossCents, previousGrossCents, correctedAt } = storedShift;
  return row.grossCents === grossCents
    ? { createdAt, previousGrossCents, correctedAt }
    : { createdAt, previousGrossCents: grossCents, correctedAt: now };
}
