import { getBudgetStatus } from './budgetStatus';

test.each([
  [0, 'within'],
  [3_999, 'within'],
  [4_000, 'nearlyReached'],
  [4_999, 'nearlyReached'],
  [5_000, 'reached'],
  [5_001, 'exceeded'],
])('%i cents of a $50 budget is %s', (spentCents, expectedStatus) => {
  expect(getBudgetStatus(spentCents, 5_000)).toBe(expectedStatus);
});
