import { isValid } from 'date-fns/isValid';
import { enCA } from 'date-fns/locale/en-CA';
import { frCA } from 'date-fns/locale/fr-CA';
import { parse } from 'date-fns/parse';
import { z } from 'zod/v3';
import { formatAlternatives } from '@/cli/format';
import { calendarDateSchema, getLocalDate, type CalendarDate } from '@/domain/calendar';
import { formatCalendarDate } from '@/domain/dateFormat';
import type { CellSchema } from './table';

export const patternByDateOrder = { dmy: 'd M yyyy', mdy: 'M d yyyy' };
export type DateOrder = keyof typeof patternByDateOrder;

// date-fns also matches the abbreviated name for MMMM and EEEE.
const MONTH_NAME_PATTERNS = ['d MMMM yyyy', 'MMMM d yyyy', 'EEEE d MMMM yyyy', 'EEEE MMMM d yyyy'];
// A time with a UTC offset does not match, because its local day may differ.
const LOCAL_TIME_PATTERN = /[ T]\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?$/i;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:er|st|nd|rd|th)\b/i;

function listPatterns(text: string, dateOrder: DateOrder | undefined): string[] {
  if (/\p{L}{3}/u.test(text)) return MONTH_NAME_PATTERNS;
  const yearLastPatterns = dateOrder
    ? [patternByDateOrder[dateOrder]]
    : Object.values(patternByDateOrder);
  return ['yyyy M d', ...yearLastPatterns];
}

/** Returns every date that `text` can mean, in English or French. A two-digit year matches nothing. */
function listCandidateDates(text: string, dateOrder: DateOrder | undefined): CalendarDate[] {
  if (calendarDateSchema.safeParse(text).success) return [text];

  const words = text
    .replace(LOCAL_TIME_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  const dates = listPatterns(words, dateOrder)
    .flatMap((pattern) => [enCA, frCA].map((locale) => parse(words, pattern, 0, { locale })))
    .filter(isValid)
    .map(getLocalDate)
    .filter((date) => calendarDateSchema.safeParse(date).success);
  return [...new Set(dates)];
}

function getErrorMessage(candidates: CalendarDate[]): string {
  if (candidates.length === 0) return 'Enter a date as year-month-day, such as 2027-03-04.';
  const days = candidates.map((date) => formatCalendarDate(date, 'monthDay', 'en'));
  return `It could be ${formatAlternatives(days)}. Write it as year-month-day, or add --date-order dmy (day first) or --date-order mdy (month first).`;
}

/** Accepts only an unambiguous date. `dateOrder` disambiguates one such as "03/04/2027". */
export function createDateCell(dateOrder?: DateOrder): CellSchema<CalendarDate> {
  // A file has many rows and few dates.
  const candidatesByText = new Map<string, CalendarDate[]>();
  return z.string().transform((text, context) => {
    const candidates = candidatesByText.get(text) ?? listCandidateDates(text, dateOrder);
    candidatesByText.set(text, candidates);
    if (candidates[0] && candidates.length === 1) return candidates[0];
    context.addIssue({ code: 'custom', message: getErrorMessage(candidates) });
    return z.NEVER;
  });
}
