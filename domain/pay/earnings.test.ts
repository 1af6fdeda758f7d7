import { buildPayPeriod, buildShift } from '@/tests/fixtures/payRecords';
import {
  calculateDailyWages,
  listEarningsEntries,
  resolveRequestedPeriod,
  sumApprovedHours,
} from './earnings';

test('daily wages sum the approved and the unapproved shifts of a day separately', () => {
  const shifts = [buildShift(), buildShift(), buildShift({ status: 'recorded' })];

  expect(calculateDailyWages(buildPayPeriod(), shifts)[1]).toEqual({
    date: '2026-12-29',
    approvedCents: 32_000,
    unapprovedCents: 16_000,
  });
});

test('daily wages include the days without a shift', () => {
  expect(calculateDailyWages(buildPayPeriod(), [])).toHaveLength(14);
});

test('approved hours exclude voided and unapproved shifts', () => {
  const shifts = [
    buildShift({ hours: 7.5 }),
    buildShift({ grossCents: 0 }),
    buildShift({ status: 'recorded' }),
  ];

  expect(sumApprovedHours(shifts)).toBe(7.5);
});

test('entries order a shift by the day worked, not the day recorded', () => {
  const entries = listEarningsEntries({
    shifts: [buildShift({ date: '2027-01-04', createdAt: new Date(2027, 0, 8) })],
    deposits: [{ createdAt: new Date(2027, 0, 3, 21) }],
    advances: [{ createdAt: new Date(2027, 0, 5, 9) }],
  });

  expect(entries.map(({ type }) => type)).toEqual(['advance', 'shift', 'deposit']);
});

test.each([
  ['2026-12-20', '2026-12-14'],
  ['2027-03-01', '2026-12-28'],
  ['2026-02-31', '2026-12-28'],
  [undefined, '2026-12-28'],
])('the requested date %s resolves to the period from %s', (requestedDate, expected) => {
  const schedule = { payFrequency: 'biweekly', openPeriodStart: '2026-12-28', paydayOffsetDays: 5 };

  expect(resolveRequestedPeriod(schedule, buildPayPeriod(), requestedDate).startDate).toBe(
    expected,
  );
});
