import { TZDate } from '@date-fns/tz';
import { buildRow } from '@/tests/fixtures/rows';
import { getInsightPeriod } from './period';
import { groupByCategory, selectSentTransfers, selectSpending, sumOutflowCents } from './spending';

const week = getInsightPeriod('week', '2027-01-06');

test.each([
  ['a posted purchase', {}, 2_000],
  ['a pending purchase', { status: 'pending' }, 2_000],
  ['an ATM withdrawal', { type: 'atm' }, 2_000],
  ['a refund', { type: 'refund', amountCents: 500 }, -500],
  ['a declined purchase', { status: 'failed' }, 0],
  ['a released hold', { status: 'reversed' }, 0],
  ['a member transfer', { type: 'p2p_out' }, 0],
  ['cash back', { type: 'cashback', amountCents: 100 }, 0],
  ['a shortfall repayment', { type: 'shortfall_repayment' }, 0],
])('spending of %s (%j) is %i cents', (_description, fields, expectedCents) => {
  expect(sumOutflowCents(selectSpending([buildRow(fields)], week))).toBe(expectedCents);
});

test.each([
  ['month', '2027-01-01', 1],
  ['month', '2027-02-01', 0],
  ['week', '2027-01-25', 1],
  ['week', '2027-02-01', 0],
])('the %s of %s has %i purchase made at 23:30 on January 31 in Montréal', (unit, date, count) => {
  const row = buildRow({ createdAt: new TZDate('2027-02-01T04:30Z', 'America/Toronto') });

  expect(selectSpending([row], getInsightPeriod(unit, date))).toHaveLength(count);
});

test('sent transfers leave out a returned e-Transfer', () => {
  const rows = [
    buildRow({ type: 'p2p_out', amountCents: -1_000 }),
    buildRow({ type: 'etransfer_out', amountCents: -5_000, status: 'pending' }),
    buildRow({ type: 'etransfer_out', amountCents: -9_000, status: 'reversed' }),
  ];

  expect(sumOutflowCents(selectSentTransfers(rows, week))).toBe(6_000);
});

describe('groupByCategory', () => {
  test('totals each category, the largest first', () => {
    const groceries = buildRow({ category: 'groceries', amountCents: -3_000 });

    expect(groupByCategory([buildRow(), groceries, groceries], [])).toEqual([
      { category: 'groceries', spentCents: 6_000, share: 0.75 },
      { category: 'dining', spentCents: 2_000, share: 0.25 },
    ]);
  });

  test('gives no share to a category whose refunds exceed its purchases', () => {
    const refund = buildRow({ type: 'refund', category: 'shopping', amountCents: 500 });

    expect(groupByCategory([refund, buildRow()], [])).toEqual([
      { category: 'dining', spentCents: 2_000, share: 1 },
      { category: 'shopping', spentCents: -500, share: 0 },
    ]);
  });

  test('includes a category that has only a budget', () => {
    const budget = { category: 'travel', limitCents: 5_000 };

    expect(groupByCategory([], [budget])).toEqual([
      { category: 'travel', spentCents: 0, share: 0, budget },
    ]);
  });
});
