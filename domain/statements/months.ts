import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { toLocalMidnight, type CalendarDate } from '@/domain/calendar';
import { formatCalendarDate } from '@/domain/dateFormat';
import type { Language } from '@/domain/language';

/** Returns every month, as YYYY-MM, from the month of `today` back to the month of `joinDate`. */
export function listStatementMonths(joinDate: CalendarDate, today: CalendarDate): string[] {
  const interval = { start: toLocalMidnight(joinDate), end: toLocalMidnight(today) };
  return eachMonthOfInterval(interval)
    .map((monthStart) => lightFormat(monthStart, 'yyyy-MM'))
    .reverse();
}

/** Formats YYYY-MM as a title: "January 2027" or "Janvier 2027". */
export function formatMonthTitle(month: string, language: Language): string {
  const text = formatCalendarDate(`${month}-01`, 'monthYear', language);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
