import { z } from 'zod/v3';
import { calendarDateSchema, isSameMonth, type CalendarDate } from '@/domain/calendar';
import { defineCollection } from '@/domain/collection';
import { centsSchema } from '@/domain/money';
import type { ETransfer } from './transfer';

export const DAILY_LIMIT_CENTS = 300_000;
export const MONTHLY_LIMIT_CENTS = 1_000_000;

const usageTotalsSchema = z.object({
  /** A day in the employer's time zone. The totals are those of this day and of its month. */
  date: calendarDateSchema,
  dayCents: centsSchema,
  monthCents: centsSchema,
});
type UsageTotals = z.infer<typeof usageTotalsSchema>;

/** One document per member, with the member's ID. It does not exist before the first e-Transfer. */
export const eTransferUsage = defineCollection(
  'eTransferUsage',
  usageTotalsSchema.extend({ id: z.string(), memberId: z.string() }),
);

export interface RemainingLimits {
  /** The most that the member can still send today, under both limits. */
  todayCents: number;
  monthCents: number;
  /** The refusal of an amount above `todayCents`. */
  errorCode: 'daily_limit_exceeded' | 'monthly_limit_exceeded';
}

function getCurrentTotals(usage: UsageTotals | null, today: CalendarDate): UsageTotals {
  // A request from before midnight can commit after the next day's first, and must not reset the totals.
  if (usage && usage.date >= today) return usage;
  const monthCents = usage && isSameMonth(usage.date, today) ? usage.monthCents : 0;
  return { date: today, dayCents: 0, monthCents };
}

/** Returns what remains of the limits on `today`, a day in the employer's time zone. */
export function calculateRemainingLimits(
  usage: UsageTotals | null,
  today: CalendarDate,
): RemainingLimits {
  const totals = getCurrentTotals(usage, today);
  const dayCents = DAILY_LIMIT_CENTS - totals.dayCents;
  const monthCents = MONTHLY_LIMIT_CENTS - totals.monthCents;
  return dayCents < monthCents
    ? { todayCents: dayCents, monthCents, errorCode: 'daily_limit_exceeded' }
    : { todayCents: monthCents, monthCents, errorCode: 'monthly_limit_exceeded' };
}

export function addToUsage(
  usage: UsageTotals | null,
  today: CalendarDate,
  amountCents: number,
): UsageTotals {
  const { date, dayCents, monthCents } = getCurrentTotals(usage, today);
  return { date, dayCents: dayCents + amountCents, monthCents: monthCents + amountCents };
}

/** Frees a refunded amount in the day and the month in which it was sent, and in no later one. */
export function subtractFromUsage(
  { date, dayCents, monthCents }: UsageTotals,
  { usageDate, amountCents }: Pick<ETransfer, 'usageDate' | 'amountCents'>,
): UsageTotals {
  return {
    date,
    dayCents: date === usageDate ? dayCents - amountCents : dayCents,
    monthCents: isSameMonth(date, usageDate) ? monthCents - amountCents : monthCents,
  };
}
