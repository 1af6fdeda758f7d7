import { resolveDateRange, setRangeBound } from './dateRange';

test.each([
  ['last7Days', '2027-01-02', '2027-01-08'],
  ['last30Days', '2026-12-10', '2027-01-08'],
  ['thisMonth', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('on 2027-01-08, %s runs from %s to %s', (preset, startDate, endDate) => {
  expect(resolveDateRange(preset, '2027-01-08')).toEqual({ startDate, endDate });
});

test.each([
  ['startDate', '2027-01-02', '2027-01-02', '2027-01-06'],
  ['startDate', '2027-01-08', '2027-01-08', '2027-01-08'],
  ['endDate', '2027-01-02', '2027-01-02', '2027-01-02'],
])('setting %s of January 4 to 6 to %s gives %s to %s', (bound, date, startDate, endDate) => {
  const range = { startDate: '2027-01-04', endDate: '2027-01-06' };

  expect(setRangeBound(range, bound, date)).toEqual({ startDate, endDate });
});
