import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { sampleMerchants } from '@/dev/sampleMerchants';
import { assertRowsSucceeded } from '@/dev/server/assertRowsSucceeded';
import { getCurrentCardRef } from '@/dev/server/getCurrentCardRef';
import { addCalendarDays } from '@/domain/calendar';
import { budgets, getBudgetId, type Budget } from '@/domain/transactions/budget';
import type { CardEvent } from '@/domain/transactions/cardEvent';
import { lockCard } from '@/functions/src/card/lockCard';
import { postDueCashback } from '@/functions/src/rewards/postDueCashback';
import { saveOffers } from '@/functions/src/rewards/saveOffers';
import { handleCardIssuerEvent } from '@/functions/src/transactions/handleCardIssuerEvent';
import { listRoutinePurchases, offerRows, type PlannedPurchase } from './cardData';
import { getSeedTime, type SeedContext, type SeedEvent } from './seedContext';

const refundedPurchase: PlannedPurchase = {
  workerName: 'maya',
  daysAgo: 19,
  merchantKey: 'clothing',
  amountCents: 8_900,
};
const declinedPurchase: PlannedPurchase = {
  workerName: 'maya',
  daysAgo: 0,
  merchantKey: 'arcade',
  amountCents: 1_999,
};
const pendingPurchase: PlannedPurchase = {
  workerName: 'maya',
  daysAgo: 0,
  merchantKey: 'grocery',
  amountCents: 4_218,
};

/** Plans offers, budgets, purchases and cash back. Today's times are clamped to `endTime`. */
export function planCardEvents(context: SeedContext): SeedEvent[] {
  const { dependencies, dates, today, startTime, endTime } = context;

  function getEventTime(daysAgo: number, hour: number, minute = 0): Date {
    return min([getSeedTime(addCalendarDays(today, -daysAgo), hour, minute), endTime]);
  }

  // One capture without an authorization halves the events of a routine purchase.
  const routineEvents = listRoutinePurchases().map((purchase, index) => ({
    time: getEventTime(purchase.daysAgo, 12 + (index % 8), (14 + index * 23) % 60),
    run: () => sendEvent(context, 'capture', purchase),
  }));
  return [
    { time: startTime, run: () => submitOffers(context) },
    { time: startTime, run: () => saveWeeklyBudget(context, 'groceries', 15_000) },
    { time: startTime, run: () => saveWeeklyBudget(context, 'dining', 5_000) },
    ...routineEvents,
    ...dates.map((date) => ({
      time: getSeedTime(date, 20),
      run: () => postDueCashback(dependencies),
    })),
    {
      time: getEventTime(refundedPurchase.daysAgo, 15, 40),
      run: () => sendEvent(context, 'capture', refundedPurchase),
    },
    {
      time: getEventTime(9, 11, 25),
      run: () => sendEvent(context, 'refund', { ...refundedPurchase, amountCents: 3_900 }),
    },
    { time: getEventTime(0, 8, 5), run: () => authorizeOnLockedCard(context, declinedPurchase) },
    {
      time: getEventTime(0, 10, 32),
      run: () => sendEvent(context, 'authorization', pendingPurchase),
    },
    { time: endTime, run: () => postDueCashback(dependencies) },
  ];
}

async function submitOffers({ dependencies, operator }: SeedContext): Promise<void> {
  assertRowsSucceeded(await saveOffers(dependencies, operator, { offers: offerRows }));
}

async function saveWeeklyBudget(
  { dependencies, workers }: SeedContext,
  category: Budget['category'],
  limitCents: number,
): Promise<void> {
  const fields = { memberId: workers.maya.id, period: 'week', category, limitCents } as const;
  const id = getBudgetId(fields);
  await dependencies.database.getRef(budgets, id).set({ id, ...fields });
}

async function sendEvent(
  { dependencies, workers }: SeedContext,
  type: CardEvent['type'],
  { workerName, daysAgo, merchantKey, amountCents }: PlannedPurchase,
): Promise<void> {
  await handleCardIssuerEvent(dependencies, randomUUID(), {
    type,
    issuerCardRef: await getCurrentCardRef(dependencies, workers[workerName].id),
    authorizationId: `${merchantKey}-${daysAgo}`,
    amountCents,
    merchant: sampleMerchants[merchantKey],
  });
}

async function authorizeOnLockedCard(
  context: SeedContext,
  purchase: PlannedPurchase,
): Promise<void> {
  const { caller } = context.workers[purchase.workerName];
  await lockCard(context.dependencies, caller, { idempotencyKey: randomUUID(), locked: true });
  await sendEvent(context, 'authorization', purchase);
  await lockCard(context.dependencies, caller, { idempotencyKey: randomUUID(), locked: false });
}
