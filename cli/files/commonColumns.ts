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
};

export const idHeaders = ['ID', 'External ID', 'Identifiant'];
export const idCell = createTextCell(externalIdSchema);

export const activeColumn: Column<boolean> = {
  headers: ['Active', 'Actif'],
  schema: booleanCell.default('yes'),
};
