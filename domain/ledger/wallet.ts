import { z } from 'zod/v3';
import { defineCollection } from '@/domain/collection';
import { centsSchema } from '@/domain/money';

const walletSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  balanceCents: centsSchema,
  /** What Sunup covered of card captures above the balance. The next credits repay it. */
  shortfallCents: centsSchema,
  currency: z.literal('CAD'),
});
export type Wallet = z.infer<typeof walletSchema>;

export const wallets = defineCollection('wallets', walletSchema);
