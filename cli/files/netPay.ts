import { createAmountCell } from '@/cli/csv/cells';
import { failDuplicateRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import type { Columns, Table } from '@/cli/csv/table';
import { netPayRowSchema, type NetPayRow } from '@/domain/pay/api';
import { contactColumn } from './commonColumns';

export const netPayColumns: Columns<NetPayRow> = {
  contact: contactColumn,
  netPayCents: {
    // "Amount" is not a synonym: a tip file given by mistake would replace everyone's wages.
    headers: [
      'Net pay',
      'Net',
      'Net amount',
      'Net wages',
      'Take-home pay',
      'Paie nette',
      'Salaire net',
      'Montant net',
    ],
    schema: createAmountCell(netPayRowSchema.shape.netPayCents),
  },
};

export function parseNetPay(text: string): Table<NetPayRow> {
  return failDuplicateRows(
    parseCsv(text, netPayColumns),
    (row) => row.contact,
    (otherLineNumber) =>
      `Line ${otherLineNumber} has the same worker. Put their whole net pay for the period on one row.`,
  );
}
