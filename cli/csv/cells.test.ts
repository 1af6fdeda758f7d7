import { shiftRowSchema } from '@/domain/pay/api';
import { booleanCell, createAmountCell, createHoursCell } from './cells';

const amountCell = createAmountCell(shiftRowSchema.shape.grossCents);
const hoursCell = createHoursCell(shiftRowSchema.shape.hours);

test.each([
  ['80.60', 8060],
  ['80,6', 8060],
  ['$1,234.50', 123450],
  ['1,234.5', 123450],
  ['$1,234', 123400],
  ['1 234,50 $', 123450],
  ['0', 0],
  ['$-', 0],
  ['- $', 0],
])('reads the amount %s as %d cents', (text, expectedCents) => {
  expect(amountCell.parse(text)).toBe(expectedCents);
});

test.each(['1,234', '1.234', '-5', '$-5', '-', '(5.00)', '1e3', '1000000.01', ''])(
  'refuses the amount "%s"',
  (text) => {
    expect(amountCell.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  ['7:30', 7.5],
  ['07:30:00', 7.5],
  ['7 h 30', 7.5],
  ['7h 30m', 7.5],
  ['8 hrs', 8],
  ['7:20', 7.33],
])('reads the duration %s as %d hours', (text, expectedHours) => {
  expect(hoursCell.parse(text)).toBe(expectedHours);
});

test.each(['25', '7:75', '-1', '7:30 PM', 'h', ''])('refuses the duration "%s"', (text) => {
  expect(hoursCell.safeParse(text).success).toBe(false);
});

test.each([
  ['VRAI', true],
  ['Non', false],
])('reads the choice %s as %s', (text, expected) => {
  expect(booleanCell.parse(text)).toBe(expected);
});
