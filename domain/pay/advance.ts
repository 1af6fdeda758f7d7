import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema } from '@/domain/money';

const advanceSchema = z.object({
  /** Also the ID of its row in `transactions`. */
  id: z.string(),
  memberId: z.string(),
  payPeriodStart: calendarDateSchema,
  /** The day on which the advance is deducted. */
  payday: calendarDateSchema,
  amountCents: centsSchema,
  status: z.enum(['pending', 'settled_to_wallet', 'deducted']),
  source: z.enum(['request', 'auto_pay']),
  /** The balance directly after the credit, for the receipt. */
  balanceAfterCents: centsSchema,
  /** When the member agreed to the deduction. */
  consentedAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Advance = z.infer<typeof advanceSchema>;

export const advances = defineCollection('advances', advanceSchema);
