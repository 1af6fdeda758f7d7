import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema } from '@/domain/money';
import { employerDepositKindSchema } from '@/domain/transactions/transaction';

const employerDepositSchema = z.object({
  /** Also the ID of its row in `transactions`. */
  id: z.string(),
  memberId: z.string(),
  employerId: z.string(),
  externalId: z.string(),
  kind: employerDepositKindSchema,
  amountCents: centsSchema,
  /** The period that was current when the deposit arrived. A deposit is not part of its wages. */
  payPeriodStart: calendarDateSchema,
  createdAt: timestampSchema,
});
export type EmployerDeposit = z.infer<typeof employerDepositSchema>;

export const employerDeposits = defineCollection('employerDeposits', employerDepositSchema);
