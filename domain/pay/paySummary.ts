import { countDaysBetween, type CalendarDate } from '@/domain/calendar';
import type { Employer } from '@/domain/employers/employer';
import type { Member } from '@/domain/members/member';
import { getAccessRestriction, getAdvanceBlocker, type AdvanceBlocker } from './advanceBlocker';
import { calculateAvailableCents } from './availability';
import { createEmptyPayPeriod, type PayPeriod } from './payPeriod';
import { getOpenPeriod, getPayablePeriod, type PeriodDates } from './paySchedule';
import { getWagesCents } from './settlement';

/** Weekly pay with a 14-day offset has three. Only an overdue settlement leaves more. */
export const MAX_UNSETTLED_PERIOD_COUNT = 3;

interface PayRecords {
  member: Member;
  employer: Employer;
  /** The last `MAX_UNSETTLED_PERIOD_COUNT` periods with status `open`, oldest first. */
  unsettledPeriods: PayPeriod[];
}

/** A member's pay on one day. */
export interface PaySummary {
  member: Member;
  employer: Employer;
  /** The calendar day in the employer's time zone. */
  today: CalendarDate;
  currentPeriod: PayPeriod;
  /** Periods that have ended with wages and are not paid yet, oldest first. */
  endedPeriods: PayPeriod[];
  /** The period that is paid next, or null if the member's pay has ended and nothing is owed. */
  nextPaydayPeriod: PeriodDates | null;
  /** False when the employer offers this member no advances at all. */
  hasEarlyAccess: boolean;
  availableCents: number;
  /** null if the member can take an advance. */
  blocker: AdvanceBlocker | null;
}

type PeriodStatus = 'current' | 'ended' | 'overdue' | 'paid' | 'empty';

/** `ended` and `overdue` periods have unpaid wages. An `empty` one ended without any. */
export function getPeriodStatus(period: PayPeriod, today: CalendarDate): PeriodStatus {
  if (period.status === 'settled') return 'paid';
  if (period.endDate >= today) return 'current';
  if (getWagesCents(period) === 0) return 'empty';
  return period.payday < today ? 'overdue' : 'ended';
}

export function summarizePay(
  { member, employer, unsettledPeriods }: PayRecords,
  today: CalendarDate,
): PaySummary {
  const dates = getPayablePeriod(employer, today);
  const currentPeriod =
    unsettledPeriods.find(({ startDate }) => startDate === dates.startDate) ??
    createEmptyPayPeriod(member, dates);
  const endedPeriods = unsettledPeriods.filter(
    (period) => period.startDate < dates.startDate && getWagesCents(period) > 0,
  );
  const expectsWages =
    (member.status === 'active' && employer.agreementActive) || getWagesCents(currentPeriod) > 0;
  const nextListedPeriod = endedPeriods[0] ?? (expectsWages ? currentPeriod : null);
  const isListTruncated =
    unsettledPeriods.length === MAX_UNSETTLED_PERIOD_COUNT &&
    unsettledPeriods.every(({ startDate }) => startDate > employer.openPeriodStart);
  const { personalLimitCents } = member.preferences;
  const restriction = getAccessRestriction(member, employer);

  return {
    member,
    employer,
    today,
    currentPeriod,
    endedPeriods,
    nextPaydayPeriod: isListTruncated ? getOpenPeriod(employer) : nextListedPeriod,
    hasEarlyAccess: restriction === null,
    availableCents: restriction
      ? 0
      : calculateAvailableCents(currentPeriod, employer.earlyAccessPct, personalLimitCents),
    blocker:
      restriction ?? getAdvanceBlocker(currentPeriod, employer.earlyAccessPct, personalLimitCents),
  };
}

interface PaydayCountdown {
  /** Negative once the payday has passed. */
  remainingDayCount: number;
  /** From 0 to `totalDayCount`. */
  elapsedDayCount: number;
  /** The length of the period, which is also the time between two paydays. */
  totalDayCount: number;
}

export function calculatePaydayCountdown(
  period: PeriodDates,
  today: CalendarDate,
): PaydayCountdown {
  const totalDayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  const remainingDayCount = countDaysBetween(today, period.payday);
  const elapsedDayCount = Math.max(0, totalDayCount - Math.max(0, remainingDayCount));
  return { remainingDayCount, elapsedDayCount, totalDayCount };
}
