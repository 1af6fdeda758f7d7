import type { DateRange } from '@/domain/transactions/dateRange';
import { useFormatters } from '@/hooks/common/useFormatters';

/** Returns a function that names a range of any length, with years if it starts before this year. */
export function useRangeLabel(): (range: DateRange) => string {
  const { today, formatDate, formatDateRange } = useFormatters();

  return ({ startDate, endDate }) => {
    const isThisYear = startDate.startsWith(today.slice(0, 'YYYY'.length));
    const style = isThisYear ? 'monthDay' : 'monthDayYear';
    if (startDate === endDate) return formatDate(startDate, style);
    if (isThisYear) return formatDateRange(startDate, endDate);
    return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
  };
}
