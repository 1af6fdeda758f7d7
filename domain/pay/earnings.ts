import {
  addCalendarDays,
  calendarDateSchema,
  countDaysBetween,
  getLocalDate,
  type CalendarDate,
} from '@/domain/calendar';
import { sumCents } from '@/domain/money';
import type { Advance } from './advance';
import type { EmployerDeposit } from './employerDeposit';
import type { PayPeriod } from './payPeriod';
import { getPeriodContaining, type PaySchedule, type PeriodDates } from './paySchedule';
import { getApprovedCents, type Shift } from './shift';

/** Everything that a member earned and took in one pay period. */
export interface PeriodEarnings {
  period: PayPeriod;
  shifts: Shift[];
  deposits: EmployerDeposit[];
  advances: Advance[];
}

export type EarningsEntry = { date: CalendarDate } & (
  | { type: 'shift'; record: Shift }
  | { type: 'deposit'; record: EmployerDeposit }
  | { type: 'advance'; record: Advance }
);

export interface DailyWages {
  date: CalendarDate;
  approvedCents: number;
  unapprovedCents: number;
}

/** Returns the period that contains `requestedDate`, or `currentPeriod` for an invalid or later date. */
export function resolveRequestedPeriod(
  schedule: PaySchedule,
  currentPeriod: PeriodDates,
  requestedDate: string | undefined,
): PeriodDates {
  const { data: date } = calendarDateSchema.safeParse(requestedDate);
  return date && date < currentPeriod.startDate
    ? getPeriodContaining(schedule, date)
    : currentPeriod;
}

export function isVoidedShift(shift: Shift): boolean {
  return shift.grossCents === 0;
}

/** Returns whether `shift` missed the payday of the period in which it was worked. */
export function isLateShift(shift: Shift): boolean {
  return shift.date < shift.payPeriodStart;
}

export function sumUnapprovedCents(shifts: Shift[]): number {
  return sumCents(shifts.map((shift) => shift.grossCents - getApprovedCents(shift)));
}

export function sumApprovedHours(shifts: Shift[]): number {
  return shifts
    .filter((shift) => getApprovedCents(shift) > 0)
    .reduce((total, { hours }) => total + hours, 0);
}

/** Returns one item for each day of `period`. A late shift is dated outside it, so it is left out. */
export function calculateDailyWages(period: PeriodDates, shifts: Shift[]): DailyWages[] {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCalendarDays(period.startDate, dayIndex);
    const dayShifts = shifts.filter((shift) => shift.date === date);
    return {
      date,
      approvedCents: sumCents(dayShifts.map(getApprovedCents)),
      unapprovedCents: sumUnapprovedCents(dayShifts),
    };
  });
}

/** Merges the shifts, deposits and advances of a period, latest first. */
export function listEarningsEntries({
  shifts,
  deposits,
  advances,
}: Omit<PeriodEarnings, 'period'>): EarningsEntry[] {
  const entries: EarningsEntry[] = [];
  for (const record of shifts) entries.push({ type: 'shift', date: record.date, record });
  for (const record of deposits) {
    entries.push({ type: 'deposit', date: getLocalDate(record.createdAt), record });
  }
  for (const record of advances) {
    entries.push({ type: 'advance', date: getLocalDate(record.createdAt), record });
  }
  return entries.sort(
    (first, second) =>
      countDaysBetween(first.date, second.date) ||
      second.record.createdAt.getTime() - first.record.createdAt.getTime(),
  );
}
