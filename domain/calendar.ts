import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

/** A day with no time zone, as YYYY-MM-DD. String order is chronological order. */
export type CalendarDate = string;

export const calendarDateSchema = z
  .string()
  .date()
  .regex(/^20/, 'Expected a year from 2000 to 2099');

/** Returns the start of `date` in the time zone of this process. */
export function toLocalMidnight(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns the day of `instant` in the time zone of this process. */
export function getLocalDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the day of `instant` in the IANA `timeZone`. */
export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  // en-US is MM/DD/YYYY in every ICU version; the en-CA pattern differs between versions.
  const [month, day, year] = instant
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(toLocalMidnight(date), dayCount));
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalMidnight(endDate), toLocalMidnight(startDate));
}

/** Returns the month of `date` as YYYY-MM. */
export function getYearMonth(date: CalendarDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function isSameMonth(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return getYearMonth(firstDate) === getYearMonth(secondDate);
}
