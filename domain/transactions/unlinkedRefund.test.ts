import fc from 'fast-check';
import { createAuthorization } from './authorization';
import { matchUnlinkedRefund } from './unlinkedRefund';

const numRuns = Number(process.env.REFUND_RUN_COUNT ?? 2_000);

// Few distinct amounts, so that equal amounts are frequent.
const centsArbitrary = fc.constantFrom(1_000, 2_000, 3_000, 4_000, 5_000);

const historyArbitrary = fc.record({
  charges: fc.array(
    fc.record({
      chargeCents: centsArbitrary,
      creditCents: centsArbitrary,
      state: fc.constantFrom('pending', 'posted', 'open', 'approved', 'declined'),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  refunds: fc.array(
    fc.record({ index: fc.nat(), refundCents: centsArbitrary, isLinked: fc.boolean() }),
    { minLength: 1 },
  ),
});

function buildPurchase({ chargeCents, creditCents, state }, index) {
  return {
    ...createAuthorization({ id: `purchase-${index}` }, null),
    authorizedCents: chargeCents,
    capturedCents: state === 'pending' ? 0 : chargeCents,
    disputeStatus: ['pending', 'posted'].includes(state) ? null : state,
    disputeCreditCents: state === 'approved' ? Math.min(creditCents, chargeCents) : 0,
  };
}

function isDisputed({ disputeStatus }) {
  return ['open', 'approved'].includes(disputeStatus);
}

function applyRefund(purchase, amountCents) {
  purchase.refundedCents += amountCents;
  purchase.disputeCreditCents = Math.max(0, purchase.disputeCreditCents - amountCents);
}

/**
 * Returns the match and the true purchase of each unlinked refund. It stores every match as the
 * server does, so a wrong one affects the later matches.
 */
function replayHistory({ charges, refunds }) {
  const purchases = charges.map(buildPurchase);
  const remainingCents = charges.map(({ chargeCents }) => chargeCents);
  const results = [];
  for (const refund of refunds) {
    const index = refund.index % purchases.length;
    const amountCents = Math.min(refund.refundCents, remainingCents[index]);
    if (amountCents === 0) continue;
    remainingCents[index] -= amountCents;

    const truePurchase = purchases[index];
    if (refund.isLinked) {
      applyRefund(truePurchase, amountCents);
      continue;
    }
    const match = matchUnlinkedRefund(amountCents, purchases);
    if (match.purchase) applyRefund(match.purchase, amountCents);
    results.push({ ...match, truePurchase });
  }
  return results;
}

function assertForEveryRefund(predicate) {
  const property = fc.property(historyArbitrary, (history) =>
    replayHistory(history).every(predicate),
  );
  fc.assert(property, { numRuns });
}

test('a refund of a disputed purchase is applied to it, or its dispute is reported', () => {
  assertForEveryRefund(
    ({ truePurchase, purchase, ambiguousDisputeIds }) =>
      !isDisputed(truePurchase) ||
      purchase === truePurchase ||
      ambiguousDisputeIds.includes(truePurchase.id),
  );
});

test('a refund that is applied to another purchase reports the dispute of that purchase', () => {
  assertForEveryRefund(
    ({ truePurchase, purchase, ambiguousDisputeIds }) =>
      !purchase || purchase === truePurchase || ambiguousDisputeIds.includes(purchase.id),
  );
});
