import fc from 'fast-check';
import { sumCents } from '@/domain/money';
import { createTestOffer } from '@/tests/fixtures/offers';
import { createCardholder, sendCardEvent } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { postDueCashback } from '../rewards/postDueCashback';

const SEED = 20_270_108;

const amountArbitrary = fc.integer({ min: 1, max: 20_000 });

const purchaseArbitrary = fc
  .tuple(
    fc.record({ type: fc.constant('authorization'), amountCents: amountArbitrary }),
    fc.array(
      fc.record({
        type: fc.constantFrom('capture', 'reversal', 'refund'),
        amountCents: amountArbitrary,
      }),
      { maxLength: 4 },
    ),
  )
  .map(([authorization, laterEvents]) => [authorization, ...laterEvents]);

function identifyEvents(events, purchaseIndex) {
  return events.map((event, eventIndex) => ({
    ...event,
    authorizationId: `authorization-${purchaseIndex}`,
    eventId: `event-${purchaseIndex}-${eventIndex}`,
  }));
}

/** Generates every one of `events`, some of them twice, in any order. */
function createRedeliveryArbitrary(events) {
  return fc.subarray(events).chain((duplicates) => {
    const deliveries = [...events, ...duplicates];
    return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
  });
}

const scenarioArbitrary = fc
  .array(purchaseArbitrary, { minLength: 1, maxLength: 2 })
  .chain((purchases) =>
    fc.tuple(fc.constant(purchases), createRedeliveryArbitrary(purchases.flatMap(identifyEvents))),
  );

/** Returns what the `events` of one purchase cost the member, after cash back of 2.3%. */
function calculateCostCents(events) {
  const [authorizedCents, capturedCents, reversedCents, refundedCents] = [
    'authorization',
    'capture',
    'reversal',
    'refund',
  ].map((type) => sumCents(events.map((event) => (event.type === type ? event.amountCents : 0))));
  const debitCents = capturedCents || Math.max(0, authorizedCents - reversedCents);
  const cashbackCents = Math.floor((Math.max(0, capturedCents - refundedCents) * 23) / 1_000);
  return debitCents - refundedCents - cashbackCents;
}

async function getFinalBalanceCents(server, merchant, events) {
  const member = await createCardholder(server, { balanceCents: 1_000_000 });
  for (const event of events) {
    await sendCardEvent(server, member.card, {
      ...event,
      merchant,
      eventId: `${member.id}-${event.eventId}`,
    });
  }
  await postDueCashback(server);
  return getBalanceCents(server, member);
}

test('ends in the same balance in any order and with any duplicates when funds suffice', async () => {
  const server = createTestServer();
  const { merchant } = await createTestOffer(server, { ratePct: 2.3, settlementWindowDays: 0 });

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ([purchases, redeliveredEvents]) => {
      const expectedCents = 1_000_000 - sumCents(purchases.map(calculateCostCents));
      const actualCents = await getFinalBalanceCents(server, merchant, redeliveredEvents);

      expect(actualCents).toBe(expectedCents);
    }),
    { seed: SEED, numRuns: 25 },
  );
});
