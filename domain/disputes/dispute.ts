import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema } from '@/domain/money';

export const disputeReasonSchema = z.enum([
  'unauthorized',
  'duplicate',
  'wrong_amount',
  'not_received',
  'refund_missing',
  'other',
]);
export type DisputeReason = z.infer<typeof disputeReasonSchema>;

export const disputeStatusSchema = z.enum(['open', 'approved', 'declined']);

const disputeSchema = z.object({
  /** Also the ID of the disputed row, so a purchase has at most one dispute. */
  id: z.string(),
  memberId: z.string(),
  merchant: z.string(),
  /** The unrefunded amount when the dispute was opened. */
  amountCents: centsSchema,
  reason: disputeReasonSchema,
  details: z.string(),
  status: disputeStatusSchema,
  /** Also 0 for an approved dispute whose purchase the merchant had refunded by then. */
  creditedCents: centsSchema,
  /** Support's explanation to the member. */
  declineReason: z.string().nullable(),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
  /** Identifies the request that resolved the dispute. */
  resolutionId: z.string().optional(),
});
export type Dispute = z.infer<typeof disputeSchema>;

export const disputes = defineCollection('disputes', disputeSchema);
