import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import { addCalendarDays, type CalendarDate } from '@/domain/calendar';
import { members } from '@/domain/members/member';
import type { DepositRow, ShiftRow } from '@/domain/pay/api';
import { createAdvance } from '@/functions/src/pay/createAdvance';
import { getPayrollReport } from '@/functions/src/pay/getPayrollReport';
import { recordShifts } from '@/functions/src/pay/recordShifts';
import { sendDeposits } from '@/functions/src/pay/sendDeposits';
import { settlePayPeriod } from '@/functions/src/pay/settlePayPeriod';
import { submitNetPay } from '@/functions/src/pay/submitNetPay';
import { PAYDAY_OFFSET_DAYS } from './accounts';
import {
  getAdvances,
  getDepositRows,
  getShiftRows,
  PERIOD_DAY_COUNT,
  type WorkDay,
} from './payData';
import { getSeedTime, type SeedContext, type SeedEvent } from './seedContext';

/** What is left of gross wages after tax and other deductions. */
const NET_PAY_RATIO = 0.8437;

/** Plans shifts, deposits, advances and paydays. Today's times are clamped to `endTime`. */
export function planPayEvents(context: SeedContext): SeedEvent[] {
  const events = context.dates.flatMap((date, historyIndex) =>
    planDay(context, {
      date,
      periodIndex: Math.floor(historyIndex / PERIOD_DAY_COUNT),
      dayIndex: historyIndex % PERIOD_DAY_COUNT,
    }),
  );
  return [
    planAutoPayConsent(context),
    ...events.map((event) => ({ ...event, time: min([event.time, context.endTime]) })),
  ];
}

function planAutoPayConsent({ dependencies, workers }: SeedContext): SeedEvent {
  const { id, preferences, createdAt } = workers.daniel;
  const changes = { preferences: { ...preferences, autoPayConsentedAt: createdAt } };
  return { time: createdAt, run: () => dependencies.database.getRef(members, id).update(changes) };
}

function planDay(context: SeedContext, day: WorkDay): SeedEvent[] {
  const { date, periodIndex, dayIndex } = day;
  const periodStart = addCalendarDays(date, -dayIndex);
  const events = [
    { time: getSeedTime(date, 9, 20), run: () => takeAdvances(context, day, periodStart) },
    { time: getSeedTime(date, 21, 5), run: () => submitShifts(context, getShiftRows(day)) },
    { time: getSeedTime(date, 21, 12), run: () => submitDeposits(context, getDepositRows(day)) },
  ];
  if (periodIndex > 0 && dayIndex === PAYDAY_OFFSET_DAYS - 1) {
    const previousStart = addCalendarDays(periodStart, -PERIOD_DAY_COUNT);
    events.push({ time: getSeedTime(date, 0), run: () => runPayroll(context, previousStart) });
  }
  return events;
}

async function submitShifts(
  { dependencies, employerAdmin }: SeedContext,
  shifts: ShiftRow[],
): Promise<void> {
  assertRowsSucceeded(await recordShifts(dependencies, employerAdmin, { shifts }));
}

async function submitDeposits(
  { dependencies, employerAdmin }: SeedContext,
  deposits: DepositRow[],
): Promise<void> {
  assertRowsSucceeded(await sendDeposits(dependencies, employerAdmin, { deposits }));
}

async function takeAdvances(
  { dependencies, workers }: SeedContext,
  day: WorkDay,
  payPeriodStart: CalendarDate,
): Promise<void> {
  for (const { workerName, amountCents } of getAdvances(day)) {
    const request = { idempotencyKey: randomUUID(), amountCents, payPeriodStart };
    await createAdvance(dependencies, workers[workerName].caller, request);
  }
}

async function runPayroll(
  { dependencies, employerAdmin }: SeedContext,
  payPeriodStart: CalendarDate,
): Promise<void> {
  const report = await getPayrollReport(dependencies, employerAdmin, { payPeriodStart });
  const payments = report.members.map(({ contact, grossCents }) => ({
    contact,
    netPayCents: Math.round(grossCents * NET_PAY_RATIO),
  }));
  assertRowsSucceeded(
    await submitNetPay(dependencies, employerAdmin, { payPeriodStart, payments }),
  );
  await settlePayPeriod(dependencies, employerAdmin, { payPeriodStart });
}
