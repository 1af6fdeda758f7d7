import { CommandError } from '@/cli/CommandError';
import { createChoiceCell, createTextCell } from '@/cli/csv/cells';
import { requireUniqueRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import { mapTable, type Columns, type Table } from '@/cli/csv/table';
import { workerRowSchema, type WorkerRow } from '@/domain/auth/api';
import { contactColumn } from './commonColumns';

interface WorkerCells extends Omit<WorkerRow, 'displayName'> {
  fullName: string | undefined;
  firstName: string | undefined;
  lastName: string | undefined;
}

const nameCell = createTextCell(workerRowSchema.shape.displayName).optional();

const languageCell = createChoiceCell({
  en: ['', 'en ca', 'english', 'anglais'],
  fr: ['fr ca', 'french', 'francais'],
});

export const workerColumns: Columns<WorkerCells> = {
  fullName: {
    headers: [
      'Name',
      'Full name',
      'Display name',
      'Employee',
      'Employee name',
      'Nom complet',
      'Employé',
    ],
    schema: nameCell,
  },
  firstName: { headers: ['First name', 'Given name', 'Prénom'], schema: nameCell },
  lastName: { headers: ['Last name', 'Surname', 'Nom', 'Nom de famille'], schema: nameCell },
  contact: contactColumn,
  language: { headers: ['Language', 'Langue'], schema: languageCell.default('en') },
};

function buildWorker({ fullName, firstName, lastName, ...fields }: WorkerCells): WorkerRow {
  const displayName = fullName ?? [firstName, lastName].filter(Boolean).join(' ');
  if (!displayName) {
    throw new CommandError('The file needs a Name column, or First name and Last name columns.');
  }
  return { ...fields, displayName };
}

export function parseWorkers(text: string): Table<WorkerRow> {
  const workers = mapTable(parseCsv(text, workerColumns), buildWorker);
  return requireUniqueRows(workers, 'Contact', (row) => row.contact);
}
