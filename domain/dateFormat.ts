import { format } from 'date-fns/format';
import { enCA } from 'date-fns/locale/en-CA';
import { frCA } from 'date-fns/locale/fr-CA';
import { isSameMonth, toLocalMidnight, type CalendarDate } from './calendar';
import type { Language } from './language';

// date-fns rather than Intl, whose patterns and spacing differ between iOS and Android versions.
const dateLocaleByLanguage = { en: enCA, fr: frCA };

const patternsByStyle = {
  monthDay: { en: 'MMM d', fr: 'd MMM' },
  monthDayYear: { en: 'MMM d, yyyy', fr: 'd MMM yyyy' },
  weekdayMonthDay: { en: 'EEE, MMM d', fr: 'EEE d MMM' },
  month: { en: 'MMMM', fr: 'MMMM' },
  monthYear: { en: 'MMMM yyyy', fr: 'MMMM yyyy' },
  weekday: { en: 'EEE', fr: 'EEE' },
  weekdayInitial: { en: 'EEEEE', fr: 'EEEEE' },
};
export type DateStyle = keyof typeof patternsByStyle;

/** French writes the first day of a month as an ordinal: "1er janv.". */
function addFrenchOrdinal(text: string): string {
  return text.replace(/\b1\b/, '1er');
}

function formatWithPattern(date: CalendarDate, pattern: string, language: Language): string {
  const text = format(toLocalMidnight(date), pattern, { locale: dateLocaleByLanguage[language] });
  return language === 'fr' ? addFrenchOrdinal(text) : text;
}

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle,
  language: Language,
): string {
  return formatWithPattern(date, patternsByStyle[style][language], language);
}

/** Formats an inclusive range, naming a shared month once: "Jan 4 – 10", "Dec 28 – Jan 10". */
export function formatCalendarRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  language: Language,
): string {
  const isSingleMonth = isSameMonth(startDate, endDate);
  const monthDayPattern = patternsByStyle.monthDay[language];
  const startPattern = isSingleMonth && language === 'fr' ? 'd' : monthDayPattern;
  const endPattern = isSingleMonth && language === 'en' ? 'd' : monthDayPattern;
  const startText = formatWithPattern(startDate, startPattern, language);
  return `${startText} – ${formatWithPattern(endDate, endPattern, language)}`;
}

/** Formats the local time of `instant` as "9:12 p.m." or "21 h 12". */
export function formatLocalTime(instant: Date, language: Language): string {
  const pattern = language === 'fr' ? "H 'h' mm" : 'h:mm aaaa';
  return format(instant, pattern, { locale: dateLocaleByLanguage[language] });
}
