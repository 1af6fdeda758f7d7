import { booleanCell, contactCell, createTextCell } from '@/cli/csv/cells';
import type { Column } from '@/cli/csv/table';
import { externalIdSchema } from '@/domain/text';

export const contactColumn: Column<string> = {
  headers: [
    'Contact',
    'Email',
    'Email address',
    'Employee email',
    'Worker email',
    'Email or phone',
    'Phone',
    'Phone number',
    'Mobile',
    'Mobile number',
    'Cell',
    'Coordonnées',
    'Courriel',
    'Adresse courriel',
    'Téléphone',
    'Numéro de téléphone',
    'Cellulaire',
  ],
  schema: contactCell,
  allowsMultipleHeaders: true,
};

export const idHeaders = ['ID', 'External ID', 'Identifiant'];

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/;
const LEADING_ZEROS_PATTERN = /^0+(?=\d+$)/;

/** Excel saves 0042 as 42 and a long number as 1.2E+11. A changed ID would be paid again. */
export const idCell = createTextCell(externalIdSchema)
  .refine(
    (id) => !SCIENTIFIC_NOTATION_PATTERN.test(id),
    'A spreadsheet rounded this ID. Export the file again, and keep the column as text.',
  )
  .transform((id) => id.replace(LEADING_ZEROS_PATTERN, ''));

export const activeColumn: Column<boolean> = {
  headers: ['Active', 'Actif'],
  schema: booleanCell.default('yes'),
};
