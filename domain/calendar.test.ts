import {
  addCalendarDays,
  calendarDateSchema,
  countDaysBetween,
  getDateInTimeZone,
} from './calendar';

test('getDateInTimeZone returns the previous day late in the evening in Montréal', () => {
  expect(getDateInTimeZone(new Date('2027-02-01T04:30:00Z'), 'America/Toronto')).toBe('2027-01-31');
});

test('addCalendarDays crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween counts whole days across a clock change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test.each(['2027-02-30', '2027-1-5', '0027-01-05'])('calendarDateSchema refuses %j', (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});
