import { spendingCategorySchema } from '@/domain/categories';
import { calculateSlices, findSliceAt } from './chartSlices';

const MIN_TURN = 0.0625;

function buildSlices(amountsCents) {
  const categories = amountsCents.map((spentCents, index) => ({
    category: spendingCategorySchema.options[index],
    spentCents,
  }));
  return calculateSlices(categories, MIN_TURN);
}

function getSliceTurns(amountsCents) {
  return buildSlices(amountsCents).map(({ startTurn, endTurn }) => endTurn - startTurn);
}

test('one category fills the ring', () => {
  expect(buildSlices([1])).toEqual([{ category: 'groceries', startTurn: 0, endTurn: 1 }]);
});

test('slices are proportional to their totals', () => {
  expect(getSliceTurns([4_000, 2_000, 2_000])).toEqual([0.5, 0.25, 0.25]);
});

test('a slice of one cent gets the minimum angle', () => {
  expect(getSliceTurns([1_000_000, 1])).toEqual([0.9375, 0.0625]);
});

test('nine tiny slices leave the rest of the ring to the tenth', () => {
  expect(getSliceTurns([1_000_000, ...Array(9).fill(1)])[0]).toBe(0.4375);
});

test('a total of zero or less has no slice', () => {
  expect(getSliceTurns([2_000, 0, -500])).toEqual([1]);
});

test.each([
  [90, 0, 'groceries'],
  [-60, 60, 'dining'],
  [-1, -90, 'transport'],
])('the point %i, %i from the centre is in the %s slice', (offsetX, offsetY, expectedCategory) => {
  const slices = buildSlices([4_000, 2_000, 2_000]);

  expect(findSliceAt(slices, offsetX, offsetY).category).toBe(expectedCategory);
});
