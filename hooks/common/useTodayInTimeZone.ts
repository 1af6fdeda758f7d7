import { getDateInTimeZone, getLocalDate, type CalendarDate } from '@/domain/calendar';
import { useNow } from './useNow';

/** Returns the current day in `timeZone`, or on the phone while `timeZone` has not loaded. */
export function useTodayInTimeZone(timeZone: string | undefined): CalendarDate {
  return useNow((now) => (timeZone ? getDateInTimeZone(now, timeZone) : getLocalDate(now)));
}
