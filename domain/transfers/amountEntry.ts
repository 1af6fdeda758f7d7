import type { Language } from '@/domain/language';
import { getAmountParts, MAX_AMOUNT_CENTS, parseAmountToCents } from '@/domain/money';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = Digit | 'decimal' | 'backspace' | 'clear';

/** An entry is the typed digits, with "." as the decimal separator in every language. */
export const EMPTY_ENTRY = '0';

/** Returns `entry` after a press of `key`. A key that would make the amount invalid is ignored. */
export function reduceAmountEntry(entry: string, key: KeypadKey): string {
  if (key === 'clear') return EMPTY_ENTRY;
  if (key === 'backspace') return entry.slice(0, -1) || EMPTY_ENTRY;
  if (key === 'decimal') return entry.includes('.') ? entry : `${entry}.`;

  const nextEntry = entry === EMPTY_ENTRY ? key : entry + key;
  const cents = parseAmountToCents(nextEntry, 'en');
  return cents !== null && cents <= MAX_AMOUNT_CENTS ? nextEntry : entry;
}

export function getEntryCents(entry: string): number {
  return parseAmountToCents(entry, 'en') ?? 0;
}

/** Formats `entry` as an amount with only the decimals that have been typed, such as "$20.5". */
export function getEntryParts(
  entry: string,
  language: Language,
): ReturnType<typeof getAmountParts> {
  const { whole, fraction } = getAmountParts(getEntryCents(entry), language);
  const typedLength = entry.replace(/^\d+/, '').length;
  return { whole, fraction: fraction.slice(0, typedLength) + fraction.slice('.00'.length) };
}
