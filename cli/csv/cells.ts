import { z } from 'zod/v3';
import { formatAlternatives, formatDollars } from '@/cli/format';
import { contactSchema } from '@/domain/contact';
import { MINUS_SIGN, parseAmountToCents } from '@/domain/money';
import { normalizeSearchText } from '@/domain/text';
import type { CellSchema } from './table';

type ValueSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

const DECIMAL_PATTERN = /^-?(?:\d*\.)?\d+$/;
// Excel's Accounting format saves zero as a dash beside the currency symbol.
const ACCOUNTING_ZERO_PATTERN = /^(?:\$ ?-|- ?\$)$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d{1,2}) ?[:h] ?([0-5]\d)(?::([0-5]\d)| ?m| ?min)?$/i;
const HOUR_UNIT_PATTERN = / ?(?:h|hrs?|hours?|heures?)$/i;

/** Converts a cell's text and checks it with a domain schema. `errorMessage` says what to enter instead. */
export function createCell<Value>(
  convertText: (text: string) => unknown,
  valueSchema: ValueSchema<Value>,
  errorMessage: string,
): CellSchema<Value> {
  return z.string().transform((text, context) => {
    const result = valueSchema.safeParse(convertText(text));
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message: errorMessage });
    return z.NEVER;
  });
}

function parseDecimal(text: string): number | null {
  const numberText = text.replace(MINUS_SIGN, '-').replace(',', '.');
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText) : null;
}

export function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

function parseHours(text: string): number | null {
  const match = HOURS_AND_MINUTES_PATTERN.exec(text);
  const hours = match
    ? Number(match[1]) + Number(match[2]) / 60 + Number(match[3] ?? 0) / 3600
    : parseDecimal(text.replace(HOUR_UNIT_PATTERN, ''));
  return hours === null ? null : roundHours(hours);
}

/** "1,234" is ambiguous, so a comma groups thousands only beside a decimal point or after "$". */
function parseAmount(text: string): number | null {
  if (ACCOUNTING_ZERO_PATTERN.test(text)) return 0;
  return parseAmountToCents(text, text.includes('.') || text.startsWith('$') ? 'en' : 'fr');
}

export const contactCell = createCell(
  String,
  contactSchema,
  'Enter an email address, or a mobile number with its area code.',
);

export function createTextCell(valueSchema: z.ZodEffects<z.ZodString>): CellSchema<string> {
  const errorMessage = `Enter 1 to ${valueSchema.innerType().maxLength} printable characters.`;
  return createCell(String, valueSchema, errorMessage);
}

/** Reads dollars in English or French notation, and outputs cents. */
export function createAmountCell(centsSchema: z.ZodNumber): CellSchema<number> {
  const range = `${formatDollars(centsSchema.minValue ?? 0)} to ${formatDollars(centsSchema.maxValue ?? 0)}`;
  const errorMessage = `Enter an amount from ${range}, rounded to the cent, such as 1234.50.`;
  return createCell(parseAmount, centsSchema, errorMessage);
}

export function createHoursCell(hoursSchema: z.ZodNumber): CellSchema<number> {
  const errorMessage = `Enter at most ${hoursSchema.maxValue} hours, such as 7.5 or 7:30.`;
  return createCell(parseHours, hoursSchema, errorMessage);
}

/** Reads a number with a decimal point or a decimal comma, and an optional percent sign. */
export function createNumberCell(numberSchema: z.ZodNumber, example: string): CellSchema<number> {
  const errorMessage = `Enter a ${numberSchema.isInt ? 'whole ' : ''}number from ${numberSchema.minValue} to ${numberSchema.maxValue}, such as ${example}.`;
  return createCell((text) => parseDecimal(text.replace(/ ?%$/, '')), numberSchema, errorMessage);
}

/** Accepts each key of `synonymsByValue` and its synonyms, which are lower-case and unaccented. */
export function createChoiceCell<Value extends string>(
  synonymsByValue: Record<Value, string[]>,
): CellSchema<Value> {
  const values = Object.keys(synonymsByValue) as [Value, ...Value[]];
  const findValue = (text: string): Value | undefined => {
    const word = normalizeSearchText(text);
    return values.find(
      (value) => value.toLowerCase() === word || synonymsByValue[value].includes(word),
    );
  };
  return createCell(findValue, z.enum(values), `Enter ${formatAlternatives(values)}.`);
}

export const yesWords = ['yes', 'y', 'true', 'on', '1', 'oui', 'vrai'];
export const noWords = ['no', 'n', 'false', 'off', '0', 'non', 'faux'];

export const booleanCell = createChoiceCell({ yes: yesWords, no: noWords }).transform(
  (word) => word === 'yes',
);
