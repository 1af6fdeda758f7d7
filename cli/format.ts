import { lightFormat } from 'date-fns/lightFormat';
import { formatCents, sumCents } from '@/domain/money';
import type { RowOutcome } from '@/domain/pay/api';

const MAX_QUOTED_LENGTH = 60;

export function formatDollars(cents: number): string {
  return formatCents(cents, 'en');
}

export function formatTotal<Row>(rows: Row[], getCents: (row: Row) => number): string {
  return formatDollars(sumCents(rows.map(getCents)));
}

/** Returns "1 shift" or "1,200 shifts". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-CA')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: string[]): string {
  return new Intl.ListFormat('en-CA').format(items);
}

export function formatAlternatives(items: string[]): string {
  return new Intl.ListFormat('en-CA', { type: 'disjunction' }).format(items);
}

/** Formats an ISO 8601 time in the time zone of this computer. */
export function formatTime(isoTime: string): string {
  return lightFormat(new Date(isoTime), 'yyyy-MM-dd HH:mm');
}

/** Quotes the start of `text` on one line. */
export function quoteText(text: string): string {
  const ellipsis = text.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `"${text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ')}${ellipsis}"`;
}

/** Returns "2 new, 1 updated, 0 unchanged". */
export function formatOutcomes(rows: { result: { outcome: RowOutcome } }[]): string {
  const countRows = (outcome: RowOutcome): string =>
    rows.filter(({ result }) => result.outcome === outcome).length.toLocaleString('en-CA');
  return `${countRows('created')} new, ${countRows('corrected')} updated, ${countRows('unchanged')} unchanged`;
}

export function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** Prefixes every line, so that a member's text cannot imitate the program's output. */
export function formatBlockQuote(text: string): string {
  return text
    .split(/\r?\n/)
    .map((line) => `  > ${line}`)
    .join('\n');
}
