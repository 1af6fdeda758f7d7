import { CommandError } from '@/cli/CommandError';
import { createAmountCell, createChoiceCell } from '@/cli/csv/cells';
import { createDateCell, type DateOrder } from '@/cli/csv/dateCell';
import { requireUniqueRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import { mapTable, type Columns, type Table } from '@/cli/csv/table';
import { formatCount } from '@/cli/format';
import type { CalendarDate } from '@/domain/calendar';
import { nonNegativeAmountSchema } from '@/domain/money';
import type { DepositRow } from '@/domain/pay/api';
import { normalizeSearchText } from '@/domain/text';
import { contactColumn, idCell, idHeaders } from './commonColumns';
import { deriveExternalId, resolveSharedIds } from './derivedIds';

interface DepositCells extends Pick<DepositRow, 'contact' | 'amountCents'> {
  externalId: string | undefined;
  date: CalendarDate | undefined;
  kind: DepositRow['kind'] | undefined;
}

export interface DepositFileOptions {
  dateOrder?: DateOrder;
  combine?: boolean;
  kind?: DepositRow['kind'];
  reference?: string;
}

/** The date distinguishes two rows with one ID. The server ignores it. */
export type DatedDepositRow = DepositRow & Pick<DepositCells, 'date'>;

export const depositKindCell = createChoiceCell({
  tip: ['tips', 'gratuity', 'pourboire', 'pourboires'],
  bonus: ['bonuses', 'prime', 'primes', 'boni'],
  commission: ['commissions'],
});

export function getDepositColumns(dateOrder?: DateOrder): Columns<DepositCells> {
  return {
    externalId: {
      headers: ['Deposit ID', 'Tip ID', 'Payment ID', 'ID du dépôt', 'No de dépôt', ...idHeaders],
      schema: idCell.optional(),
    },
    contact: contactColumn,
    date: {
      headers: ['Date', 'Shift date', 'Business date', 'Date du quart'],
      schema: createDateCell(dateOrder).optional(),
    },
    kind: { headers: ['Kind', 'Type', 'Nature'], schema: depositKindCell.optional() },
    amountCents: {
      headers: [
        'Amount',
        'Tip',
        'Tips',
        'Bonus',
        'Commission',
        'Montant',
        'Pourboire',
        'Pourboires',
        'Prime',
      ],
      schema: createAmountCell(nonNegativeAmountSchema),
    },
  };
}

/** A tip sheet also lists the workers who earned nothing. */
function skipZeroAmounts(table: Table<DepositCells>): Table<DepositCells> {
  const rows = table.rows.filter(({ value }) => value.amountCents > 0);
  const skippedCount = table.rows.length - rows.length;
  if (skippedCount === 0) return table;
  return {
    ...table,
    rows,
    notes: [...table.notes, `Skipped ${formatCount(skippedCount, 'row')} of $0.00.`],
  };
}

function buildDeposit(cells: DepositCells, options: DepositFileOptions): DatedDepositRow {
  const kind = cells.kind ?? options.kind;
  if (!kind) {
    throw new CommandError(
      'The file has no Kind column. Add --kind tip, --kind bonus or --kind commission.',
    );
  }
  if (cells.externalId) return { ...cells, kind, externalId: cells.externalId };

  const reference = normalizeSearchText(options.reference ?? '');
  if (!cells.date && !reference) {
    throw new CommandError(
      'The file has no Deposit ID or Date column, so a new payout cannot be told from a repeat. Name this payout with --reference, such as --reference "Tips 2027-01-04", and use the same name if you run it again.',
    );
  }
  return {
    ...cells,
    kind,
    externalId: deriveExternalId(cells.contact, kind, cells.date ?? '', reference),
  };
}

/** Parses deposits. With no ID column, one is identified by its worker, kind, date and `reference`. */
export function parseDeposits(
  text: string,
  options: DepositFileOptions,
): Table<DatedDepositRow> & { hasIdColumn: boolean } {
  const cells = skipZeroAmounts(parseCsv(text, getDepositColumns(options.dateOrder)));
  const hasIdColumn = cells.rows.some(({ value }) => value.externalId !== undefined);
  const deposits = mapTable(cells, (row) => buildDeposit(row, options));

  const table = hasIdColumn
    ? requireUniqueRows(deposits, 'Deposit ID', (row) => row.externalId)
    : resolveSharedIds(deposits, {
        shouldCombine: options.combine,
        combineRows: (first, second) => ({
          ...first,
          amountCents: first.amountCents + second.amountCents,
        }),
        describeDuplicate: (otherLineNumber) =>
          `Line ${otherLineNumber} has the same worker, kind and date. Delete the duplicate or, if both are owed, add --combine to pay their total.`,
      });
  return { ...table, hasIdColumn };
}
