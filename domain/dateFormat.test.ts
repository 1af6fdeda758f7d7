import { formatCalendarDate, formatCalendarRange, formatLocalTime } from './dateFormat';

test.each([
  ['2027-01-15', 'weekdayMonthDay', 'en', 'Fri, Jan 15'],
  ['2027-01-15', 'weekdayMonthDay', 'fr', 'ven. 15 janv.'],
  ['2027-03-01', 'monthDayYear', 'fr', '1er mars 2027'],
])('formatCalendarDate formats %s as %s in %s', (date, style, language, expected) => {
  expect(formatCalendarDate(date, style, language)).toBe(expected);
});

test.each([
  ['2026-12-28', '2027-01-10', 'en', 'Dec 28 – Jan 10'],
  ['2027-01-04', '2027-01-10', 'en', 'Jan 4 – 10'],
  ['2027-01-04', '2027-01-10', 'fr', '4 – 10 janv.'],
])('formatCalendarRange formats %s to %s in %s', (startDate, endDate, language, expected) => {
  expect(formatCalendarRange(startDate, endDate, language)).toBe(expected);
});

test.each([
  ['en', '9:12 p.m.'],
  ['fr', '21 h 12'],
])('formatLocalTime uses the clock convention of %s', (language, expected) => {
  expect(formatLocalTime(new Date(2027, 0, 8, 21, 12), language)).toBe(expected);
});
