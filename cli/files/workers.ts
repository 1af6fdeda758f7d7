import { createChoiceCell, createTextCell } from '@/cli/csv/cells';
import { requireUniqueRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import type { Columns, Table } from '@/cli/csv/table';
import { workerRowSchema, type WorkerRow } from '@/domain/auth/api';
import { contactColumn } from './commonColumns';

const languageCell = createChoiceCell({
  en: ['', 'en ca', 'english', 'anglais'],
  fr: ['fr ca', 'french', 'francais'],
});

export const workerColumns: Columns<WorkerRow> = {
  displayName: {
    headers: [
      'Name',
      'Full name',
      'Display name',
      'Employee',
      'Employee name',
      'Worker',
      'Nom',
      'Nom complet',
      'Employé',
    ],
    schema: createTextCell(workerRowSchema.shape.displayName),
  },
  contact: contactColumn,
  language: { headers: ['Language', 'Langue'], schema: languageCell.default('en') },
};

export function parseWorkers(text: string): Table<WorkerRow> {
  return requireUniqueRows(parseCsv(text, workerColumns), 'Contact', (row) => row.contact);
}
