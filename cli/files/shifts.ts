import { CommandError } from '@/cli/CommandError';
import {
  createAmountCell,
  createChoiceCell,
  createHoursCell,
  noWords,
  roundHours,
  yesWords,
} from '@/cli/csv/cells';
import { createDateCell, type DateOrder } from '@/cli/csv/dateCell';
import { requireUniqueRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import { mapTable, type Columns, type Table } from '@/cli/csv/table';
import { shiftRowSchema, type ShiftRow } from '@/domain/pay/api';
import { contactColumn, idCell, idHeaders } from './commonColumns';
import { deriveExternalId, resolveSharedIds } from './derivedIds';

interface ShiftCells extends Omit<ShiftRow, 'externalId'> {
  externalId: string | undefined;
}

export interface ShiftFileOptions {
  dateOrder?: DateOrder;
  combine?: boolean;
}

const statusCell = createChoiceCell({
  approved: ['approuve', 'approuvee', ...yesWords],
  recorded: [
    'pending',
    'submitted',
    'unapproved',
    'enregistre',
    'en attente',
    'soumis',
    ...noWords,
  ],
});

export function getShiftColumns(dateOrder?: DateOrder): Columns<ShiftCells> {
  return {
    externalId: {
      headers: ['Shift ID', 'ID du quart', 'No de quart', 'Numéro de quart', ...idHeaders],
      schema: idCell.optional(),
    },
    contact: contactColumn,
    date: {
      headers: ['Date', 'Shift date', 'Work date', 'Date worked', 'Day', 'Date du quart', 'Jour'],
      schema: createDateCell(dateOrder),
    },
    hours: {
      headers: [
        'Hours',
        'Hrs',
        'Hours worked',
        'Total hours',
        'Duration',
        'Heures',
        'Heures travaillées',
        'Durée',
      ],
      schema: createHoursCell(shiftRowSchema.shape.hours),
    },
    grossCents: {
      headers: [
        'Gross pay',
        'Gross',
        'Gross amount',
        'Gross wages',
        'Earnings',
        'Amount',
        'Brut',
        'Paie brute',
        'Salaire brut',
        'Montant brut',
        'Montant',
      ],
      schema: createAmountCell(shiftRowSchema.shape.grossCents),
    },
    status: {
      headers: [
        'Status',
        'Shift status',
        'Approval status',
        'Approval',
        'Approved',
        'Statut',
        'État',
        'Approbation',
        'Approuvé',
      ],
      schema: statusCell.default('approved'),
    },
  };
}

function combineShifts(first: ShiftRow, second: ShiftRow): ShiftRow {
  if (first.status !== second.status) {
    throw new CommandError(
      `Only part of the shift of ${first.contact} on ${first.date} is approved. Give its rows the same status to combine them.`,
    );
  }
  return {
    ...first,
    hours: roundHours(first.hours + second.hours),
    grossCents: first.grossCents + second.grossCents,
  };
}

/** Parses a timesheet. With no ID column, a shift is identified by its worker and date. */
export function parseShifts(
  text: string,
  { dateOrder, combine }: ShiftFileOptions,
): Table<ShiftRow> & { hasIdColumn: boolean } {
  const cells = parseCsv(text, getShiftColumns(dateOrder));
  const hasIdColumn = cells.rows.some(({ value }) => value.externalId !== undefined);
  const shifts = mapTable(cells, (row) => ({
    ...row,
    externalId: row.externalId ?? deriveExternalId(row.contact, row.date),
  }));

  const table = hasIdColumn
    ? requireUniqueRows(shifts, 'Shift ID', (row) => row.externalId)
    : resolveSharedIds(shifts, {
        shouldCombine: combine,
        combineRows: combineShifts,
        describeDuplicate: (otherLineNumber) =>
          `Line ${otherLineNumber} has the same worker and date. Delete the duplicate or, for a split shift, add --combine to record the day’s total.`,
      });
  return { ...table, hasIdColumn };
}
