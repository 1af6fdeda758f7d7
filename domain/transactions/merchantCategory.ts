import { z } from 'zod/v3';
import { spendingCategorySchema } from '@/domain/categories';
import { buildDocumentId, defineCollection } from '@/domain/collection';

/** The category that a member chose for a merchant. The server gives it to their later purchases. */
export const merchantCategories = defineCollection(
  'merchantCategories',
  z.object({ id: z.string(), memberId: z.string(), category: spendingCategorySchema }),
);

export function getMerchantCategoryId(memberId: string, merchantId: string): string {
  return buildDocumentId(memberId, merchantId);
}
