import { calendarDateSchema } from '@/domain/calendar';
import { idempotentRequestSchema, type CallableContracts } from '@/domain/contract';
import { positiveAmountSchema } from '@/domain/money';

export const payContracts = {
  createAdvance: {
    access: 'member',
    request: idempotentRequestSchema.extend({
      amountCents: positiveAmountSchema,
      payPeriodStart: calendarDateSchema,
    }),
  },
} satisfies CallableContracts;

export interface PayResponses {
  createAdvance: { advanceId: string; balanceCents: number };
}
