import { z } from 'zod/v3';
import type { EmptyResponse } from '@/domain/contract';
import { positiveAmountSchema } from '@/domain/money';
import { createLineSchema, externalIdSchema } from '@/domain/text';
import type { DeclineReason } from './transaction';

const MAX_MERCHANT_NAME_LENGTH = 200;

export const merchantSchema = z.object({
  id: externalIdSchema,
  name: createLineSchema(MAX_MERCHANT_NAME_LENGTH),
  mcc: z.string().regex(/^\d{4}$/, 'Expected four digits'),
});
export type Merchant = z.infer<typeof merchantSchema>;

/** The body of the card issuer's webhook. */
export const cardEventSchema = z.object({
  type: z.enum(['authorization', 'capture', 'reversal', 'refund']),
  issuerCardRef: externalIdSchema,
  authorizationId: externalIdSchema.nullish(),
  amountCents: positiveAmountSchema,
  merchant: merchantSchema,
});
export type CardEvent = z.infer<typeof cardEventSchema>;

export type AuthorizationResponse =
  { approved: true } | { approved: false; declineReason: DeclineReason | 'card_unknown' };

export type CardEventResponse = AuthorizationResponse | EmptyResponse;
