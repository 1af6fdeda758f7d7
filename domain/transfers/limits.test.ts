import { addToUsage, calculateRemainingLimits, subtractFromUsage } from './limits';

const usage = { date: '2027-01-08', dayCents: 25_000, monthCents: 100_000 };

describe('calculateRemainingLimits', () => {
  test('returns the whole limits before the first e-Transfer', () => {
    expect(calculateRemainingLimits(null, '2027-01-08')).toEqual({
      todayCents: 300_000,
      monthCents: 1_000_000,
      errorCode: 'daily_limit_exceeded',
    });
  });

  test.each([
    ['the same day', '2027-01-08', 275_000, 900_000],
    ['the next day', '2027-01-09', 300_000, 900_000],
    ['the next month', '2027-02-01', 300_000, 1_000_000],
    ['the same day of the next year', '2028-01-08', 300_000, 1_000_000],
  ])('returns what remains on %s', (_description, today, todayCents, monthCents) => {
    expect(calculateRemainingLimits(usage, today)).toMatchObject({ todayCents, monthCents });
  });

  test('caps today at what remains of the month', () => {
    expect(calculateRemainingLimits({ ...usage, monthCents: 950_000 }, '2027-01-09')).toEqual({
      todayCents: 50_000,
      monthCents: 50_000,
      errorCode: 'monthly_limit_exceeded',
    });
  });
});

describe('addToUsage', () => {
  test('starts a new day and continues the month', () => {
    expect(addToUsage(usage, '2027-01-09', 1_000)).toEqual({
      date: '2027-01-09',
      dayCents: 1_000,
      monthCents: 101_000,
    });
  });

  test('adds a request from before midnight to the day that has already begun', () => {
    expect(addToUsage(usage, '2027-01-07', 1_000)).toEqual({
      date: '2027-01-08',
      dayCents: 26_000,
      monthCents: 101_000,
    });
  });
});

describe('subtractFromUsage', () => {
  test.each([
    ['the same day', '2027-01-08', 24_000, 99_000],
    ['an earlier day', '2027-01-07', 25_000, 99_000],
    ['an earlier month', '2026-12-08', 25_000, 100_000],
  ])(
    'frees only the periods of a transfer from %s',
    (_description, usageDate, dayCents, monthCents) => {
      expect(subtractFromUsage(usage, { usageDate, amountCents: 1_000 })).toEqual({
        date: '2027-01-08',
        dayCents,
        monthCents,
      });
    },
  );
});
