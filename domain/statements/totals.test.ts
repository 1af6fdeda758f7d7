import { calculateStatementTotals } from './totals';

test('totals credits and debits as unsigned amounts', () => {
  const totals = calculateStatementTotals([
    { type: 'p2p_in', amountCents: 2_000 },
    { type: 'card_purchase', amountCents: -1_250 },
    { type: 'atm', amountCents: -500 },
  ]);

  expect(totals).toMatchObject({ creditCents: 2_000, debitCents: 1_750 });
});

test('totals income by kind', () => {
  const totals = calculateStatementTotals([
    { type: 'advance', amountCents: 4_000 },
    { type: 'deposit', depositKind: 'wages', amountCents: 16_000 },
    { type: 'deposit', depositKind: 'tip', amountCents: 3_500 },
    { type: 'deposit', depositKind: 'tip', amountCents: 1_500 },
  ]);

  expect(totals).toMatchObject({
    incomeCents: 25_000,
    incomeCentsByKind: { wages: 16_000, advance: 4_000, tip: 5_000, bonus: 0, commission: 0 },
  });
});

test.each(['p2p_in', 'refund', 'cashback', 'shortfall_cover', 'etransfer_out'])(
  'does not count a %s credit as income',
  (type) => {
    expect(calculateStatementTotals([{ type, amountCents: 2_000 }]).incomeCents).toBe(0);
  },
);
