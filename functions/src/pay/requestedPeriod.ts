import { getDateInTimeZone, type CalendarDate } from '@/domain/calendar';
import { RefusalError } from '@/domain/errors';
import { getPeriodContaining, type PaySchedule, type PeriodDates } from '@/domain/pay/paySchedule';

/** Returns the period that starts on `payPeriodStart`, or refuses a date on which none starts. */
export function getRequestedPeriod(
  schedule: PaySchedule,
  payPeriodStart: CalendarDate,
): PeriodDates {
  const period = getPeriodContaining(schedule, payPeriodStart);
  if (period.startDate !== payPeriodStart) {
    throw new RefusalError(
      'pay_period_invalid',
      `No period starts on payPeriodStart ${payPeriodStart}; the period that contains it starts on ${period.startDate}`,
    );
  }
  return period;
}

export function assertPeriodStarted(schedule: PaySchedule, period: PeriodDates, now: Date): void {
  const today = getDateInTimeZone(now, schedule.timeZone);
  if (period.startDate > today) {
    throw new RefusalError(
      'pay_period_not_started',
      `payPeriodStart ${period.startDate} is after the employer's current date ${today}`,
    );
  }
}
