import {
  getCurrentPeriod,
  getNextPeriod,
  getPayablePeriod,
  getPeriodContaining,
  getPreviousPeriod,
} from './paySchedule';

const weekly = {
  payFrequency: 'weekly',
  openPeriodStart: '2026-10-26',
  paydayOffsetDays: 5,
  timeZone: 'America/Toronto',
};
const biweekly = { ...weekly, payFrequency: 'biweekly', openPeriodStart: '2026-12-28' };
const semimonthly = { ...weekly, payFrequency: 'semimonthly', openPeriodStart: '2027-02-16' };

test('a weekly period keeps seven days across the clock change in Montréal', () => {
  const period = getPeriodContaining(weekly, '2026-10-26');

  expect(getNextPeriod(weekly, period).startDate).toBe('2026-11-02');
});

test('a biweekly period has 14 days and a payday after the offset', () => {
  expect(getPeriodContaining(biweekly, '2027-01-08')).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-10',
    payday: '2027-01-15',
  });
});

test('biweekly periods repeat backwards from the open period', () => {
  const period = getPeriodContaining(biweekly, '2026-12-28');

  expect(getPreviousPeriod(biweekly, period).startDate).toBe('2026-12-14');
});

test('the first semimonthly period ends on the 15th', () => {
  expect(getPeriodContaining(semimonthly, '2027-03-15').endDate).toBe('2027-03-15');
});

test('the second semimonthly period ends on the last day of the month', () => {
  expect(getPeriodContaining(semimonthly, '2027-02-16').endDate).toBe('2027-02-28');
});

test('the semimonthly period after February starts on March 1', () => {
  const period = getPeriodContaining(semimonthly, '2027-02-16');

  expect(getNextPeriod(semimonthly, period).startDate).toBe('2027-03-01');
});

test('a date in a settled period is payable in the earliest unsettled period', () => {
  expect(getPayablePeriod(biweekly, '2026-12-01').startDate).toBe('2026-12-28');
});

test('the current period follows the time zone of the employer', () => {
  const sundayEveningInMontreal = new Date('2026-11-02T04:30:00Z');

  expect(getCurrentPeriod(weekly, sundayEveningInMontreal).startDate).toBe('2026-10-26');
});
