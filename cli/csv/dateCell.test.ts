import { createDateCell } from './dateCell';

test.each([
  ['2027-03-04', '2027-03-04'],
  ['2027/3/4', '2027-03-04'],
  ['2027-03-04 17:30', '2027-03-04'],
  ['31/01/2027', '2027-01-31'],
  ['1/31/2027 12:00:00 AM', '2027-01-31'],
  ['03/03/2027', '2027-03-03'],
  ['04-Mar-2027', '2027-03-04'],
  ['March 4th, 2027', '2027-03-04'],
  ['Thu, Mar 4, 2027', '2027-03-04'],
  ['1er février 2027', '2027-02-01'],
  ['4 juil. 2027', '2027-07-04'],
  ['4 juin 2027', '2027-06-04'],
  ['4 mai 2027', '2027-05-04'],
  ['mercredi 4 août 2027', '2027-08-04'],
])('reads %s as %s', (text, expectedDate) => {
  expect(createDateCell().parse(text)).toBe(expectedDate);
});

test.each(['2027-02-30', '27-03-04', '13/01/27', '4 Mar', '46450', '2027-03-04T02:00:00Z', ''])(
  'refuses "%s"',
  (text) => {
    expect(createDateCell().safeParse(text).success).toBe(false);
  },
);

test('names both interpretations of an ambiguous date', () => {
  const { error } = createDateCell().safeParse('03/04/2027');

  expect(error.issues[0].message).toContain('It could be Apr 3 or Mar 4.');
});

test.each([
  ['dmy', '2027-04-03'],
  ['mdy', '2027-03-04'],
])('reads 03/04/2027 in the order %s as %s', (dateOrder, expectedDate) => {
  expect(createDateCell(dateOrder).parse('03/04/2027')).toBe(expectedDate);
});

test('refuses a date that contradicts the stated order', () => {
  expect(createDateCell('mdy').safeParse('31/01/2027').success).toBe(false);
});
