import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema } from '@/domain/money';

export const shiftStatusSchema = z.enum(['recorded', 'approved']);

const shiftSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  employerId: z.string(),
  externalId: z.string(),
  date: calendarDateSchema,
  hours: z.number(),
  /** 0 for a voided shift. */
  grossCents: centsSchema,
  status: shiftStatusSchema,
  /** The period that pays the shift. It starts after `date` if the shift missed its own payday. */
  payPeriodStart: calendarDateSchema,
  /** `grossCents` before its latest correction, or null if it has never changed. */
  previousGrossCents: centsSchema.nullable(),
  correctedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export const shifts = defineCollection('shifts', shiftSchema);

/** Returns what `shift` contributes to the wages of its period: 0 until it is approved. */
export function getApprovedCents(shift: Pick<Shift, 'status' | 'grossCents'>): number {
  return shift.status === 'approved' ? shift.grossCents : 0;
}
