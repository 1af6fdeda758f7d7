import { z } from 'zod/v3';
import { spendingCategorySchema } from '@/domain/categories';
import { batchRowsSchema, type BatchResponse, type CallableContracts } from '@/domain/contract';
import { externalIdSchema, nameSchema } from '@/domain/text';
import { DEFAULT_SETTLEMENT_WINDOW_DAYS, offerIconNameSchema } from './offer';

/** A row of `saveOffers`. It replaces the offer with the same `externalId`. */
export const offerRowSchema = z.object({
  externalId: externalIdSchema,
  brand: nameSchema,
  category: spendingCategorySchema,
  icon: offerIconNameSchema.optional(),
  ratePct: z.number().min(0.01).max(50).multipleOf(0.01),
  settlementWindowDays: z.number().int().min(0).max(90).default(DEFAULT_SETTLEMENT_WINDOW_DAYS),
  merchantIds: z.array(externalIdSchema).min(1).max(200),
  active: z.boolean().default(true),
});
export type OfferRow = z.infer<typeof offerRowSchema>;

export const rewardContracts = {
  saveOffers: { access: 'operator', request: z.object({ offers: batchRowsSchema }) },
} satisfies CallableContracts;

export interface RewardResponses {
  saveOffers: BatchResponse<{ offerId: string }>;
}
