import { insertDayHeadings } from './dayHeadings';

test('puts each local date once, before its first row', () => {
  const rows = ['2027-01-08T00:01', '2027-01-07T23:59', '2027-01-07T08:00'].map((time) => ({
    createdAt: new Date(time),
  }));

  expect(insertDayHeadings(rows)).toEqual(['2027-01-08', rows[0], '2027-01-07', rows[1], rows[2]]);
});
