import { z } from 'zod/v3';
import { idempotentRequestSchema, type CallableContracts } from '@/domain/contract';
import { positiveAmountSchema } from '@/domain/money';
import { createBodySchema, createLineSchema, uuidSchema } from '@/domain/text';
import { disputeReasonSchema, type DisputeReason } from './dispute';

export const MAX_DISPUTE_DETAILS_LENGTH = 1000;
const MAX_DECLINE_REASON_LENGTH = 500;

export const disputeFormSchema = z.object({
  reason: disputeReasonSchema,
  details: createBodySchema(MAX_DISPUTE_DETAILS_LENGTH),
});

export const disputeContracts = {
  openDispute: {
    access: 'member',
    request: idempotentRequestSchema.extend({ transactionId: uuidSchema }).merge(disputeFormSchema),
  },
  listOpenDisputes: {
    access: 'support',
    request: z.object({ cursor: uuidSchema.nullish() }),
  },
  resolveDispute: {
    access: 'support',
    request: z.discriminatedUnion('outcome', [
      z.object({
        disputeId: uuidSchema,
        outcome: z.literal('approved'),
        /** Defaults to the whole unrefunded amount. */
        amountCents: positiveAmountSchema.nullish(),
      }),
      z.object({
        disputeId: uuidSchema,
        outcome: z.literal('declined'),
        reason: createLineSchema(MAX_DECLINE_REASON_LENGTH),
      }),
    ]),
  },
} satisfies CallableContracts;

export interface DisputeSummary {
  disputeId: string;
  memberId: string;
  memberName: string;
  merchant: string;
  amountCents: number;
  /** The most that an approval can credit now. */
  unrefundedCents: number;
  /** The merchant's refunds since the purchase that match no purchase, and may belong to this one. */
  unlinkedRefundCents: number;
  reason: DisputeReason;
  details: string;
  createdAt: string;
}

export interface DisputeResponses {
  openDispute: { disputeId: string };
  /** Oldest first. `nextCursor` requests the next page, and is null on the last one. */
  listOpenDisputes: { disputes: DisputeSummary[]; nextCursor: string | null };
  resolveDispute: { creditedCents: number };
}
