import {
  addCalendarDays,
  countDaysBetween,
  getDateInTimeZone,
  getYearMonth,
  type CalendarDate,
} from '@/domain/calendar';
import type { Employer } from '@/domain/employers/employer';
import { getMonthRange, type DateRange } from '@/domain/transactions/dateRange';

export type PaySchedule = Pick<
  Employer,
  'payFrequency' | 'openPeriodStart' | 'paydayOffsetDays' | 'timeZone'
>;

export interface PeriodDates {
  startDate: CalendarDate;
  /** The last day of the period, inclusive. */
  endDate: CalendarDate;
  payday: CalendarDate;
}

const dayCountByFrequency = { weekly: 7, biweekly: 14 };

function getHalfMonthRange(date: CalendarDate): DateRange {
  const month = getYearMonth(date);
  return date <= `${month}-15`
    ? { startDate: `${month}-01`, endDate: `${month}-15` }
    : { startDate: `${month}-16`, endDate: getMonthRange(date).endDate };
}

function getRepeatingRange(
  date: CalendarDate,
  anchorDate: CalendarDate,
  dayCount: number,
): DateRange {
  const periodIndex = Math.floor(countDaysBetween(anchorDate, date) / dayCount);
  const startDate = addCalendarDays(anchorDate, periodIndex * dayCount);
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

/** Returns the period whose range includes `date`, settled or not. */
export function getPeriodContaining(schedule: PaySchedule, date: CalendarDate): PeriodDates {
  const range =
    schedule.payFrequency === 'semimonthly'
      ? getHalfMonthRange(date)
      : getRepeatingRange(
          date,
          schedule.openPeriodStart,
          dayCountByFrequency[schedule.payFrequency],
        );
  return { ...range, payday: addCalendarDays(range.endDate, schedule.paydayOffsetDays) };
}

/** Returns the earliest unsettled period. */
export function getOpenPeriod(schedule: PaySchedule): PeriodDates {
  return getPeriodContaining(schedule, schedule.openPeriodStart);
}

/** Returns the period that pays work done on `date`: its own, or the earliest unsettled one. */
export function getPayablePeriod(schedule: PaySchedule, date: CalendarDate): PeriodDates {
  return getPeriodContaining(
    schedule,
    date < schedule.openPeriodStart ? schedule.openPeriodStart : date,
  );
}

/** Returns the payable period of the employer's calendar day at `now`. */
export function getCurrentPeriod(schedule: PaySchedule, now: Date): PeriodDates {
  return getPayablePeriod(schedule, getDateInTimeZone(now, schedule.timeZone));
}

export function getNextPeriod(schedule: PaySchedule, period: PeriodDates): PeriodDates {
  return getPeriodContaining(schedule, addCalendarDays(period.endDate, 1));
}

export function getPreviousPeriod(schedule: PaySchedule, period: PeriodDates): PeriodDates {
  return getPeriodContaining(schedule, addCalendarDays(period.startDate, -1));
}
