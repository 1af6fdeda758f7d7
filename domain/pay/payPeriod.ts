import { z } from 'zod/v3';
import { calendarDateSchema, type CalendarDate } from '@/domain/calendar';
import { buildDocumentId, defineCollection, timestampSchema } from '@/domain/collection';
import type { Member } from '@/domain/members/member';
import { centsSchema } from '@/domain/money';
import type { PeriodDates } from './paySchedule';

const payPeriodSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  employerId: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  payday: calendarDateSchema,
  status: z.enum(['open', 'settled']),
  approvedGrossCents: centsSchema,
  advancedCents: centsSchema,
  /** Lets settlement mark the advances as deducted without a query. */
  advanceIds: z.array(z.string()),
  /** Advances that the wages of the previous period did not cover. They count as already taken. */
  carriedInCents: centsSchema,
  /** Wages after tax and other deductions, if the employer submitted them. */
  netPayCents: centsSchema.nullable(),
  /** The payday credit. 0 until the period is settled. */
  creditedCents: centsSchema,
  /** Advances that these wages did not cover and the next payday deducts. 0 until settled. */
  carryoverCents: centsSchema,
  /** Replaces `carryoverCents` for an offboarded member: the amount stays with the employer. */
  unrecoveredCents: centsSchema,
  settledAt: timestampSchema.nullable(),
});

/** One member's totals for one period. */
export type PayPeriod = z.infer<typeof payPeriodSchema>;

export const payPeriods = defineCollection('payPeriods', payPeriodSchema);

export function getPayPeriodId(memberId: string, startDate: CalendarDate): string {
  return buildDocumentId(memberId, startDate);
}

/** Returns the totals of a period for which no document exists yet. */
export function createEmptyPayPeriod(
  member: Pick<Member, 'id' | 'employerId'>,
  dates: PeriodDates,
): PayPeriod {
  return {
    id: getPayPeriodId(member.id, dates.startDate),
    memberId: member.id,
    employerId: member.employerId,
    startDate: dates.startDate,
    endDate: dates.endDate,
    payday: dates.payday,
    status: 'open',
    approvedGrossCents: 0,
    advancedCents: 0,
    advanceIds: [],
    carriedInCents: 0,
    netPayCents: null,
    creditedCents: 0,
    carryoverCents: 0,
    unrecoveredCents: 0,
    settledAt: null,
  };
}
