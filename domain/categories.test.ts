import { getCategoryForMcc } from './categories';

test.each([
  ['5411', 'groceries'],
  ['5499', 'groceries'],
  ['5812', 'dining'],
  ['5814', 'dining'],
  ['4111', 'transport'],
  ['5542', 'transport'],
  ['5651', 'shopping'],
  ['4814', 'bills'],
  ['6513', 'bills'],
  ['5912', 'health'],
  ['4119', 'health'],
  ['5815', 'entertainment'],
  ['7832', 'entertainment'],
  ['3009', 'travel'],
  ['7011', 'travel'],
  ['6011', 'cash'],
  ['0742', 'other'],
  ['0000', 'other'],
])('maps MCC %s to %s', (mcc, expected) => {
  expect(getCategoryForMcc(mcc)).toBe(expected);
});
