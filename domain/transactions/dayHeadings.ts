import { getLocalDate, type CalendarDate } from '@/domain/calendar';

/** Returns `rows`, which are sorted by time, with each local date before its first row. */
export function insertDayHeadings<Row extends { createdAt: Date }>(
  rows: Row[],
): (CalendarDate | Row)[] {
  return rows.flatMap((row, index) => {
    const date = getLocalDate(row.createdAt);
    const previousRow = rows[index - 1];
    return previousRow && getLocalDate(previousRow.createdAt) === date ? [row] : [date, row];
  });
}
