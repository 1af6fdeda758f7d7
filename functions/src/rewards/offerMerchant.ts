import { z } from 'zod/v3';
import { buildDocumentId, defineCollection } from '@/domain/collection';

/** Indexes offers by the issuer's merchant ID, so that a card event finds its offer without a query. */
export const offerMerchants = defineCollection(
  'offerMerchants',
  z.object({ id: z.string(), merchantId: z.string(), offerId: z.string() }),
);

export function getOfferMerchantId(merchantId: string): string {
  // The prefix keeps a `merchantId` such as ".." from being an ID that Firestore reserves.
  return buildDocumentId('merchant', merchantId);
}
