import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema } from '@/domain/money';

export const TRANSFER_FEE_CENTS = 0;
export const E_TRANSFER_EXPIRY_DAYS = 30;

/** Why the money came back. `provider_rejected` stands for every reason without a code of its own. */
export const failureReasonSchema = z.enum([
  'recipient_declined',
  'recipient_unreachable',
  'answer_attempts_exceeded',
  'expired',
  'provider_rejected',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const commonFieldsSchema = z.object({
  /** Also the ID of the sender's row in `transactions`. */
  id: z.string(),
  /** The sender, who is the only reader of the document. */
  memberId: z.string(),
  fromWalletId: z.string(),
  /** The recipient's member ID for a member transfer, or the normalized contact for an e-Transfer. */
  recipient: z.string(),
  recipientName: z.string(),
  amountCents: centsSchema,
  /** The sender's balance right after the debit. */
  balanceAfterCents: centsSchema,
  idempotencyKey: z.string(),
  createdAt: timestampSchema,
});

const memberTransferSchema = commonFieldsSchema.extend({
  kind: z.literal('member'),
  status: z.literal('completed'),
  /** The contact as the sender supplied it. It is never copied from the recipient's account. */
  recipientContact: z.string().nullable(),
  note: z.string().nullable(),
});
export type MemberTransfer = z.infer<typeof memberTransferSchema>;

const eTransferSchema = commonFieldsSchema.extend({
  kind: z.literal('etransfer'),
  status: z.enum(['submitted', 'sent', 'completed', 'cancelled', 'failed']),
  securityQuestion: z.string(),
  /** The day, in the employer's time zone, whose limits the amount counts against. */
  usageDate: calendarDateSchema,
  /** When the provider accepted the transfer. */
  sentAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
  /** When the member or the expiry job requested a cancellation. The provider decides the outcome. */
  cancelRequestedAt: timestampSchema.nullable(),
  /** When the status became `completed`, `cancelled` or `failed`. */
  finalizedAt: timestampSchema.nullable(),
  /** Set for a failed or expired transfer. */
  failureReason: failureReasonSchema.nullable(),
});
export type ETransfer = z.infer<typeof eTransferSchema>;

export type Transfer = MemberTransfer | ETransfer;

export const transfers = defineCollection<Transfer>(
  'transfers',
  z.discriminatedUnion('kind', [memberTransferSchema, eTransferSchema]),
);

/** Returns whether the status can no longer change. */
export function isTransferFinal({ status }: Pick<Transfer, 'status'>): boolean {
  return status !== 'submitted' && status !== 'sent';
}

/** Returns whether the transfer is unclaimed and has no cancellation in progress. */
export function canRequestCancellation(
  transfer: Pick<ETransfer, 'status' | 'cancelRequestedAt'>,
): boolean {
  return !isTransferFinal(transfer) && transfer.cancelRequestedAt === null;
}
