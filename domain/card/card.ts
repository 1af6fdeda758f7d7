import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';

const cardStatusSchema = z.enum(['inactive', 'active', 'locked', 'lost', 'replaced']);
export type CardStatus = z.infer<typeof cardStatusSchema>;

const cardSchema = z.object({
  id: z.string(),
  walletId: z.string(),
  memberId: z.string(),
  status: cardStatusSchema,
  /** Null until the issuer has answered the order, as are `issuerCardRef` and `activationCode`. */
  last4: z.string().nullable(),
  issuerCardRef: z.string().nullable(),
  /** Keyed hash of the code that is printed on the card. */
  activationCode: z.string().nullable(),
  /** Wrong activation codes since the last lockout. */
  failedActivationCount: z.number(),
  /** End of the last activation lockout, which may be in the past. */
  activationLockedUntil: timestampSchema.nullable(),
  /** When the card was ordered. */
  createdAt: timestampSchema,
});
export type Card = z.infer<typeof cardSchema>;

export const cards = defineCollection('cards', cardSchema);
