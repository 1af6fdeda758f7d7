import { calculateCashbackCents } from './cashback';

test.each([
  [1_840, 5, 92],
  [1_999, 5, 99],
  [19, 5, 0],
])('rounds %i cents at %d percent down to %i', (netCents, ratePct, expected) => {
  expect(calculateCashbackCents(netCents, ratePct)).toBe(expected);
});

test.each([
  [3_000, 2.3, 69],
  [10_000, 0.57, 57],
  [100_000_000, 4.35, 4_350_000],
])('loses no cent of %i at the decimal rate %d', (netCents, ratePct, expected) => {
  expect(calculateCashbackCents(netCents, ratePct)).toBe(expected);
});
