import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import {
  addCalendarDays,
  getLocalDate,
  toLocalMidnight,
  type CalendarDate,
} from '@/domain/calendar';

/** Consecutive days. Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const DATE_PRESETS = ['last7Days', 'last30Days', 'thisMonth', 'lastMonth'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export function getMonthRange(date: CalendarDate): DateRange {
  const midnight = toLocalMidnight(date);
  return {
    startDate: getLocalDate(startOfMonth(midnight)),
    endDate: getLocalDate(endOfMonth(midnight)),
  };
}

export function resolveDateRange(dates: DatePreset | DateRange, today: CalendarDate): DateRange {
  switch (dates) {
    case 'last7Days':
      return { startDate: addCalendarDays(today, -6), endDate: today };
    case 'last30Days':
      return { startDate: addCalendarDays(today, -29), endDate: today };
    case 'thisMonth':
      return { startDate: getMonthRange(today).startDate, endDate: today };
    case 'lastMonth':
      return getMonthRange(addCalendarDays(getMonthRange(today).startDate, -1));
    default:
      return dates;
  }
}

/** Sets one `bound` of `range` to `date`. The other bound follows if the two would cross. */
export function setRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: CalendarDate,
): DateRange {
  const changedRange = { ...range, [bound]: date };
  const isOrdered = changedRange.startDate <= changedRange.endDate;
  return isOrdered ? changedRange : { startDate: date, endDate: date };
}

export function isInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}
