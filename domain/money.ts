import { z } from 'zod/v3';
import { localeByLanguage, type Language } from './language';

/** Upper bound of one amount. It keeps sums and percentages far inside the safe integer range. */
export const MAX_AMOUNT_CENTS = 100_000_000;

export const centsSchema = z.number().int().safe();
export const nonNegativeAmountSchema = z.number().int().min(0).max(MAX_AMOUNT_CENTS);
export const positiveAmountSchema = z.number().int().min(1).max(MAX_AMOUNT_CENTS);

const CURRENCY_SYMBOL_PATTERN = /^\$\s*|\s*\$$/;
// The decimal key of a keypad follows the phone's region, so both languages accept "." and ",".
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED_AMOUNT_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Returns the cents in `text`, or null unless it is a non-negative amount with at most two decimals. */
export function parseAmountToCents(text: string, language: Language): number | null {
  const numberText = text.trim().replace(CURRENCY_SYMBOL_PATTERN, '');
  const match =
    AMOUNT_PATTERN.exec(numberText) ??
    (language === 'en' ? COMMA_GROUPED_AMOUNT_PATTERN.exec(numberText) : null);
  if (!match || !/\d/.test(numberText)) return null;

  const [, dollars = '', fraction = ''] = match;
  const cents = Number(dollars.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Returns a schema that parses text typed in `language` and checks the cents with `amountSchema`. */
export function createTypedAmountSchema(
  language: Language,
  amountSchema: z.ZodNumber,
): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => parseAmountToCents(text, language))
    .pipe(amountSchema);
}

export interface AmountFormatOptions {
  /** Prefixes a positive amount with "+". A negative amount always has its sign. */
  showPlusSign?: boolean;
  /** Formats whole dollars as "$20" rather than "$20.00". */
  omitZeroCents?: boolean;
}

interface AmountParts {
  whole: string;
  fraction: string;
}

export const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

const dollarFormatByLanguage: Record<Language, Intl.NumberFormat> = {
  en: new Intl.NumberFormat(localeByLanguage.en),
  fr: new Intl.NumberFormat(localeByLanguage.fr),
};

function getSign(cents: number, showPlusSign: boolean): string {
  if (cents < 0) return MINUS_SIGN;
  return cents > 0 && showPlusSign ? '+' : '';
}

/** Splits a formatted amount at the decimal separator. Hermes on iOS has no `formatToParts`. */
export function getAmountParts(
  cents: number,
  language: Language,
  { showPlusSign = false, omitZeroCents = false }: AmountFormatOptions = {},
): AmountParts {
  const sign = getSign(cents, showPlusSign);
  const dollars = dollarFormatByLanguage[language].format(Math.floor(Math.abs(cents) / 100));
  const centDigits = String(Math.abs(cents) % 100).padStart(2, '0');
  const separator = language === 'fr' ? ',' : '.';
  const decimals = omitZeroCents && centDigits === '00' ? '' : separator + centDigits;

  return language === 'fr'
    ? { whole: sign + dollars, fraction: `${decimals}${NO_BREAK_SPACE}$` }
    : { whole: `${sign}$${dollars}`, fraction: decimals };
}

/** Formats `cents` as "$1,234.50" in English and "1 234,50 $" in French. */
export function formatCents(
  cents: number,
  language: Language,
  options?: AmountFormatOptions,
): string {
  const { whole, fraction } = getAmountParts(cents, language, options);
  return whole + fraction;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0);
}
