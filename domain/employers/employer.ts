import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';

export const employerSchema = z.object({
  id: z.string(),
  name: z.string(),
  agreementActive: z.boolean(),
  earlyAccessPct: z.number().int().min(0).max(50),
  timeZone: z.string(),
  payFrequency: z.enum(['weekly', 'biweekly', 'semimonthly']),
  /** Days from the last day of a period to its payday. */
  paydayOffsetDays: z.number().int().min(0).max(14),
  /** First day of the earliest unsettled period. */
  openPeriodStart: calendarDateSchema,
  /** Payday of the period that starts on `openPeriodStart`. */
  nextPayday: calendarDateSchema,
  autoPayEnabled: z.boolean(),
  requiresNetPay: z.boolean(),
  createdAt: timestampSchema,
});
export type Employer = z.infer<typeof employerSchema>;

export const employers = defineCollection('employers', employerSchema);
