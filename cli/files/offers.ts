import { z } from 'zod/v3';
import { createCell, createChoiceCell, createNumberCell, createTextCell } from '@/cli/csv/cells';
import { requireUniqueRows } from '@/cli/csv/duplicates';
import { parseCsv } from '@/cli/csv/parseCsv';
import type { Columns, Table } from '@/cli/csv/table';
import type { SpendingCategory } from '@/domain/categories';
import { offerRowSchema, type OfferRow } from '@/domain/rewards/api';
import { DEFAULT_SETTLEMENT_WINDOW_DAYS, type OfferIconName } from '@/domain/rewards/offer';
import { activeColumn, idCell, idHeaders } from './commonColumns';

const { brand, ratePct, settlementWindowDays, merchantIds } = offerRowSchema.shape;

const categoryCell = createChoiceCell<SpendingCategory>({
  groceries: ['epicerie'],
  dining: ['restaurants'],
  transport: [],
  shopping: ['magasinage'],
  bills: ['factures'],
  health: ['sante'],
  entertainment: ['divertissement', 'loisirs'],
  travel: ['voyage', 'voyages'],
  cash: ['retraits'],
  other: ['autre', 'autres'],
});

const iconCell = createChoiceCell<OfferIconName>({
  coffee: ['cafe'],
  fuel: ['gas', 'essence'],
  clothing: ['vetements'],
});

export const offerColumns: Columns<OfferRow> = {
  externalId: { headers: ['Offer ID', 'ID de l’offre', ...idHeaders], schema: idCell },
  brand: { headers: ['Brand', 'Partner', 'Marque', 'Partenaire'], schema: createTextCell(brand) },
  category: { headers: ['Category', 'Catégorie'], schema: categoryCell },
  ratePct: {
    headers: ['Rate %', 'Rate pct', 'Cash back', 'Taux', 'Remise'],
    schema: createNumberCell(ratePct, '2.5'),
  },
  merchantIds: {
    headers: ['Merchant IDs', 'Merchant ID', 'ID des marchands'],
    schema: createCell(
      (text) => text.split(/[|;,]/),
      merchantIds,
      'Enter the card issuer’s merchant IDs, with | between them.',
    ),
  },
  settlementWindowDays: {
    headers: ['Settlement days', 'Settlement window days', 'Délai de règlement'],
    schema: createNumberCell(settlementWindowDays.removeDefault(), '7').default(
      String(DEFAULT_SETTLEMENT_WINDOW_DAYS),
    ),
  },
  icon: {
    headers: ['Icon', 'Icône'],
    // An empty cell keeps the category's icon.
    schema: z
      .string()
      .optional()
      .transform((text) => text || undefined)
      .pipe(iconCell.optional()),
  },
  active: activeColumn,
};

export function parseOffers(text: string): Table<OfferRow> {
  return requireUniqueRows(parseCsv(text, offerColumns), 'Offer ID', (row) => row.externalId);
}
