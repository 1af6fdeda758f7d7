import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  addCalendarDays,
  countDaysBetween,
  getLocalDate,
  toLocalMidnight,
  type CalendarDate,
} from '@/domain/calendar';
import type { Budget } from '@/domain/transactions/budget';
import { getMonthRange, isInRange, type DateRange } from '@/domain/transactions/dateRange';

export type PeriodUnit = Budget['period'];

/** A week from Monday, or a month from the 1st. */
export interface InsightPeriod extends DateRange {
  unit: PeriodUnit;
}

export function getInsightPeriod(unit: PeriodUnit, date: CalendarDate): InsightPeriod {
  if (unit === 'month') return { unit, ...getMonthRange(date) };
  const startDate = getLocalDate(startOfISOWeek(toLocalMidnight(date)));
  return { unit, startDate, endDate: addCalendarDays(startDate, 6) };
}

export function getPriorPeriod({ unit, startDate }: InsightPeriod): InsightPeriod {
  return getInsightPeriod(unit, addCalendarDays(startDate, -1));
}

/** Returns the prior period, truncated to the same day count if `period` is still in progress. */
export function getComparisonRange(period: InsightPeriod, today: CalendarDate): DateRange {
  const { startDate, endDate } = getPriorPeriod(period);
  const matchingDate = addCalendarDays(startDate, countDaysBetween(period.startDate, today));
  const isTruncated = isInRange(today, period) && matchingDate < endDate;
  return { startDate, endDate: isTruncated ? matchingDate : endDate };
}
