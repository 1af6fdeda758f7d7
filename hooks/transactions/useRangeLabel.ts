import { countDaysBetween } from '@/domain/calendar';
import type { DateRange } from '@/domain/transactions/dateRange';
import { useFormatters } from '@/hooks/common/useFormatters';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

/** Returns a function that names a range of any length, with years unless it is recent. */
export function useRangeLabel(): (range: DateRange) => string {
  const { today, formatDate, formatDateRange } = useFormatters();

  return ({ startDate, endDate }) => {
    const isRecent = countDaysBetween(startDate, today) <= MAX_AGE_WITHOUT_YEAR_DAYS;
    const style = isRecent ? 'monthDay' : 'monthDayYear';
    if (startDate === endDate) return formatDate(startDate, style);
    if (isRecent) return formatDateRange(startDate, endDate);
    return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
  };
}
