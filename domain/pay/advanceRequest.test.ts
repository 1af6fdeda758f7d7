import { buildPayPeriod } from '@/tests/fixtures/payRecords';
import {
  calculateRepaymentCents,
  getAdvanceAmountError,
  getInitialAdvanceCents,
  previewSettlement,
} from './advanceRequest';

test.each([
  [null, 'invalid'],
  [499, 'below_minimum'],
  [500, null],
  [6_000, null],
  [6_001, 'exceeds_available'],
])('with 6000 cents available, amountCents %s has the error %s', (amountCents, expected) => {
  expect(getAdvanceAmountError(amountCents, 6_000)).toBe(expected);
});

test.each([
  [36_000, 2_000],
  [1_250, 1_250],
])('with %d cents available, the initial amount is %d', (availableCents, expected) => {
  expect(getInitialAdvanceCents(availableCents)).toBe(expected);
});

test('the preview subtracts earlier advances and the new one', () => {
  const period = buildPayPeriod({ approvedGrossCents: 112_000, advancedCents: 20_000 });

  expect(previewSettlement(period, 12_000).creditedCents).toBe(80_000);
});

test('the preview carries over what net pay does not cover', () => {
  const period = buildPayPeriod({ approvedGrossCents: 20_000, netPayCents: 7_000 });

  expect(previewSettlement(period, 10_000)).toMatchObject({
    creditedCents: 0,
    carryoverCents: 3_000,
  });
});

test.each([
  [7_000, 0],
  [3_000, 0],
  [1_800, 1_200],
  [0, 3_000],
])(
  'an advance of 3000 cents that leaves a balance of %d repaid %d',
  (balanceAfterCents, expected) => {
    expect(calculateRepaymentCents({ amountCents: 3_000, balanceAfterCents })).toBe(expected);
  },
);
