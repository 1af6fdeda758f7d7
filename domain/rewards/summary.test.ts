import { summarizeRewards } from './summary';

function buildTotal(offerId, earnedCents, pendingCents) {
  return { offerId, earnedCents, pendingCents };
}

test('totals the cash back of active and ended offers', () => {
  const totals = [buildTotal('active', 1_140, 218), buildTotal('ended', 300, 50)];

  const summary = summarizeRewards([{ id: 'active', ratePct: 5 }], totals);

  expect(summary).toMatchObject({ earnedCents: 1_440, pendingCents: 268 });
});

test('orders offers by the member’s cash back, then by rate', () => {
  const activeOffers = [
    { id: 'lowRate', ratePct: 2 },
    { id: 'highRate', ratePct: 6 },
    { id: 'used', ratePct: 1 },
  ];

  const { offers } = summarizeRewards(activeOffers, [buildTotal('used', 0, 10)]);

  expect(offers.map(({ id }) => id)).toEqual(['used', 'highRate', 'lowRate']);
});

test('lists an ended offer only if the member has cash back from it', () => {
  const totals = [buildTotal('refunded', 0, 0), buildTotal('earned', 300, 0)];

  const { endedOfferTotals } = summarizeRewards([], totals);

  expect(endedOfferTotals.map(({ offerId }) => offerId)).toEqual(['earned']);
});
