import { getComparisonRange, getInsightPeriod, getPriorPeriod } from './period';

test.each([
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2026-11-01', '2026-10-26', '2026-11-01'],
  ['month', '2027-01-31', '2027-01-01', '2027-01-31'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
])('the %s of %s runs from %s to %s', (unit, date, startDate, endDate) => {
  expect(getInsightPeriod(unit, date)).toEqual({ unit, startDate, endDate });
});

test('the month before January is December of the prior year', () => {
  expect(getPriorPeriod(getInsightPeriod('month', '2027-01-08')).startDate).toBe('2026-12-01');
});

describe('getComparisonRange', () => {
  test('ends on the same weekday for a week in progress', () => {
    const period = getInsightPeriod('week', '2027-01-08');

    expect(getComparisonRange(period, '2027-01-08')).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-01',
    });
  });

  test('ends on the same day of the month for a month in progress', () => {
    const period = getInsightPeriod('month', '2027-01-08');

    expect(getComparisonRange(period, '2027-01-08').endDate).toBe('2026-12-08');
  });

  test('stops at the end of a shorter prior month', () => {
    const period = getInsightPeriod('month', '2027-03-30');

    expect(getComparisonRange(period, '2027-03-30').endDate).toBe('2027-02-28');
  });

  test('covers all of a longer prior month once the period has ended', () => {
    const period = getInsightPeriod('month', '2027-02-10');

    expect(getComparisonRange(period, '2027-03-01').endDate).toBe('2027-01-31');
  });
});
