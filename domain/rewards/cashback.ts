import { z } from 'zod/v3';
import { buildDocumentId, defineCollection } from '@/domain/collection';
import { centsSchema } from '@/domain/money';

const cashbackTotalSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  offerId: z.string(),
  brand: z.string(),
  /** Credited to the wallet, net of what refunds took back. */
  earnedCents: centsSchema,
  /** Owed for posted purchases whose settlement window has not ended. */
  pendingCents: centsSchema,
});
export type CashbackTotal = z.infer<typeof cashbackTotalSchema>;

/** One document per member and brand, so the reads of Rewards do not grow with history. */
export const cashbackTotals = defineCollection('cashbackTotals', cashbackTotalSchema);

export function getCashbackTotalId(memberId: string, offerId: string): string {
  return buildDocumentId(memberId, offerId);
}

/** Returns floor(`netCents` × `ratePct` / 100) for a `ratePct` with at most two decimals. */
export function calculateCashbackCents(netCents: number, ratePct: number): number {
  // Basis points keep the product an integer: in floating point, 3000 × 2.3 / 100 is below 69.
  const basisPoints = Math.round(ratePct * 100);
  return Math.floor((netCents * basisPoints) / 10_000);
}
