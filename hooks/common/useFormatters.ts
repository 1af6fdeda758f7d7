import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays, getLocalDate, type CalendarDate } from '@/domain/calendar';
import {
  formatCalendarDate,
  formatCalendarRange,
  formatLocalTime,
  type DateStyle,
} from '@/domain/dateFormat';
import { languageSchema, type Language } from '@/domain/language';
import { formatCents, type AmountFormatOptions } from '@/domain/money';
import { useNow } from './useNow';

export interface Formatters {
  language: Language;
  /** The phone's current calendar day. */
  today: CalendarDate;
  formatMoney: (cents: number, options?: AmountFormatOptions) => string;
  /** Omits zero cents: "$20", but "$20.50". */
  formatShortMoney: (cents: number) => string;
  /** `formatShortMoney` without the symbol, which a `FormAmountField` draws itself. */
  formatFieldAmount: (cents: number) => string;
  /** `style` defaults to `monthDay`: "Jan 15". */
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  formatDateRange: (startDate: CalendarDate, endDate: CalendarDate) => string;
  /** "Today", "Yesterday", the date in `style`, or the date with its year if that is not this year. */
  formatRelativeDate: (date: CalendarDate, style?: DateStyle) => string;
  formatTime: (instant: Date) => string;
  /** "Today at 9:41 p.m." or "Thu, Jan 7 at 12:14 p.m." */
  formatDateTime: (instant: Date) => string;
  /** "Jan 7, 2027 at 12:14 p.m.", for text that leaves the app. */
  formatAbsoluteDateTime: (instant: Date) => string;
}

/** Uses no-break spaces, and a word joiner after the dash of a range. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0').replace('–', '–\u2060');
}

function createFormatters(language: Language, today: CalendarDate, t: TFunction): Formatters {
  function formatShortMoney(cents: number): string {
    return formatCents(cents, language, { omitZeroCents: true });
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'monthDay'): string {
    return preventLineBreaks(formatCalendarDate(date, style, language));
  }

  function formatTime(instant: Date): string {
    return preventLineBreaks(formatLocalTime(instant, language));
  }

  function formatRelativeDate(date: CalendarDate, style?: DateStyle): string {
    if (date === today) return t('dates.today');
    if (date === addCalendarDays(today, -1)) return t('dates.yesterday');
    const isThisYear = date.startsWith(today.slice(0, 'YYYY'.length));
    return formatDate(date, isThisYear ? style : 'monthDayYear');
  }

  return {
    language,
    today,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatMoney: (cents, options) => formatCents(cents, language, options),
    formatShortMoney,
    formatFieldAmount: (cents) => formatShortMoney(cents).replace('$', '').trim(),
    formatDateRange: (startDate, endDate) =>
      preventLineBreaks(formatCalendarRange(startDate, endDate, language)),
    formatDateTime: (instant) =>
      t('dates.dayAndTime', {
        day: formatRelativeDate(getLocalDate(instant), 'weekdayMonthDay'),
        time: formatTime(instant),
      }),
    formatAbsoluteDateTime: (instant) =>
      t('dates.dayAndTime', {
        day: formatDate(getLocalDate(instant), 'monthDayYear'),
        time: formatTime(instant),
      }),
  };
}

/** Returns the money and date formatters of the current language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = languageSchema.parse(i18n.language);
  const today = useNow(getLocalDate);
  return useMemo(() => createFormatters(language, today, t), [language, today, t]);
}
