import { addCalendarDays, countDaysBetween } from '@/domain/calendar';
import { sumCents } from '@/domain/money';

// Periods are weekly, and numbered from this date.
const FIRST_PERIOD_START = '2027-01-04';
const MIN_ADVANCE_CENTS = 500;

export const PAYDAY_OFFSET_DAYS = 3;

export function getPeriodStart(periodIndex) {
  return addCalendarDays(FIRST_PERIOD_START, periodIndex * 7);
}

/** Returns the period that contains `date`, or the open one if that period is settled. */
export function getPeriodIndex(payroll, date) {
  const containingIndex = Math.floor(countDaysBetween(FIRST_PERIOD_START, date) / 7);
  return Math.max(payroll.openPeriodIndex, containingIndex);
}

export function getPeriod(member, periodIndex) {
  member.periods[periodIndex] ??= { takenCents: 0, netPayCents: null };
  return member.periods[periodIndex];
}

function sumApprovedCents(member, periodIndex) {
  const approvedShifts = [...member.shiftByExternalId.values()].filter(
    (shift) => shift.periodIndex === periodIndex && shift.status === 'approved',
  );
  return sumCents(approvedShifts.map(({ grossCents }) => grossCents));
}

export function getAvailableCents(member, periodIndex) {
  const limitCents = Math.min(
    Math.floor(sumApprovedCents(member, periodIndex) / 2),
    member.preferences.personalLimitCents ?? Infinity,
  );
  return Math.max(0, limitCents - getPeriod(member, periodIndex).takenCents);
}

/** Applies an advance if it is allowed, and returns the expected outcome. */
export function applyAdvance(member, periodIndex, amountCents) {
  if (amountCents < MIN_ADVANCE_CENTS) return 'amount_below_minimum';
  if (amountCents > getAvailableCents(member, periodIndex)) return 'amount_exceeds_available';

  getPeriod(member, periodIndex).takenCents += amountCents;
  member.receivedCents += amountCents;
  return 'ok';
}

/** Applies a new or corrected shift if it is allowed, and returns the expected outcome. */
function applyShift(payroll, member, row) {
  const storedShift = member.shiftByExternalId.get(row.externalId);
  const isPaid =
    storedShift?.status === 'approved' && storedShift.periodIndex < payroll.openPeriodIndex;
  if (isPaid) {
    const isUnchanged = Object.keys(row).every((field) => row[field] === storedShift[field]);
    return isUnchanged ? 'ok' : 'shift_already_paid';
  }

  member.shiftByExternalId.set(row.externalId, {
    ...row,
    periodIndex: getPeriodIndex(payroll, row.date),
  });
  return 'ok';
}

/** Like `applyShift`, and advances everything available if it raised the current wages under auto-pay. */
export function applyShiftWithAutoPay(payroll, member, row, today) {
  const periodIndex = getPeriodIndex(payroll, today);
  const previousCents = sumApprovedCents(member, periodIndex);

  const outcome = applyShift(payroll, member, row);
  const hasNewWages = sumApprovedCents(member, periodIndex) > previousCents;
  if (hasNewWages && member.preferences.autoPayConsentedAt) {
    applyAdvance(member, periodIndex, getAvailableCents(member, periodIndex));
  }
  return outcome;
}

export function settleOpenPeriod(payroll) {
  const periodIndex = payroll.openPeriodIndex;
  for (const member of payroll.members) {
    const { netPayCents, takenCents } = getPeriod(member, periodIndex);
    const dueCents = (netPayCents ?? sumApprovedCents(member, periodIndex)) - takenCents;
    if (dueCents > 0) member.receivedCents += dueCents;
    else getPeriod(member, periodIndex + 1).takenCents -= dueCents;
  }
  payroll.openPeriodIndex += 1;
}

export function settleDuePeriods(payroll, today) {
  while (
    addCalendarDays(getPeriodStart(payroll.openPeriodIndex), 6 + PAYDAY_OFFSET_DAYS) <= today
  ) {
    settleOpenPeriod(payroll);
  }
}
