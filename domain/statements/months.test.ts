import { formatMonthTitle, listStatementMonths } from './months';

test('lists the months since the join date across a new year, newest first', () => {
  expect(listStatementMonths('2026-10-31', '2027-01-01')).toEqual([
    '2027-01',
    '2026-12',
    '2026-11',
    '2026-10',
  ]);
});

test('lists one month on the join date', () => {
  expect(listStatementMonths('2027-01-08', '2027-01-08')).toEqual(['2027-01']);
});

test('capitalizes a French month in a title', () => {
  expect(formatMonthTitle('2026-08', 'fr')).toBe('Août 2026');
});
