import { z } from 'zod/v3';
import { spendingCategorySchema } from '@/domain/categories';
import { defineCollection } from '@/domain/collection';

export const DEFAULT_SETTLEMENT_WINDOW_DAYS = 7;

export const offerIconNameSchema = z.enum(['coffee', 'fuel', 'clothing']);
export type OfferIconName = z.infer<typeof offerIconNameSchema>;

export const partnerOfferSchema = z.object({
  id: z.string(),
  brand: z.string(),
  ratePct: z.number(),
  active: z.boolean(),
  category: spendingCategorySchema.default('other'),
  /** Replaces the category's icon. An app ignores a name that a later version adds. */
  icon: offerIconNameSchema.optional().catch(undefined),
  /** Days from the posting of a purchase to the credit of its cash back. */
  settlementWindowDays: z.number().int().default(DEFAULT_SETTLEMENT_WINDOW_DAYS),
  /** The card issuer's IDs of the brand's stores. */
  merchantIds: z.array(z.string()).default([]),
});
export type PartnerOffer = z.infer<typeof partnerOfferSchema>;

export const partnerOffers = defineCollection('partnerOffers', partnerOfferSchema);
