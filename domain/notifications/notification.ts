import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema } from '@/domain/money';
import { declineReasonSchema, employerDepositKindSchema } from '@/domain/transactions/transaction';

export const notificationKindSchema = z.enum([
  'pay_available',
  'deposit',
  'payday',
  'purchase',
  'decline',
  'transfer_received',
  'etransfer_outcome',
  'cashback',
  'support_reply',
  'dispute_outcome',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const transactionEventSchema = z.object({ transactionId: z.string(), amountCents: centsSchema });

/** Holds values rather than sentences, so the app shows it in the current language. Amounts are unsigned. */
const notificationEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pay_available'), amountCents: centsSchema }),
  z.object({
    kind: z.literal('payday'),
    amountCents: centsSchema,
    payPeriodStart: calendarDateSchema,
  }),
  transactionEventSchema.extend({
    kind: z.literal('deposit'),
    depositKind: z.enum([...employerDepositKindSchema.options, 'auto_pay', 'refund']),
    senderName: z.string(),
  }),
  transactionEventSchema.extend({ kind: z.literal('purchase'), merchant: z.string() }),
  transactionEventSchema.extend({
    kind: z.literal('decline'),
    merchant: z.string(),
    declineReason: declineReasonSchema,
  }),
  transactionEventSchema.extend({ kind: z.literal('transfer_received'), senderName: z.string() }),
  z.object({
    kind: z.literal('etransfer_outcome'),
    transferId: z.string(),
    amountCents: centsSchema,
    recipientName: z.string(),
    outcome: z.enum(['completed', 'failed', 'cancelled', 'expired']),
  }),
  transactionEventSchema.extend({ kind: z.literal('cashback'), brand: z.string() }),
  z.object({ kind: z.literal('support_reply') }),
  transactionEventSchema.extend({
    kind: z.literal('dispute_outcome'),
    merchant: z.string(),
    outcome: z.enum(['approved', 'declined']),
  }),
]);
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

const notificationSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  event: notificationEventSchema,
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type MemberNotification = z.infer<typeof notificationSchema>;

export const notifications = defineCollection('notifications', notificationSchema);
