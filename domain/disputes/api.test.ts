import { disputeFormSchema } from './api';

function isValidDetails(details) {
  return disputeFormSchema.safeParse({ reason: 'other', details }).success;
}

test('accepts details of several lines', () => {
  expect(isValidDetails('Charged twice.\nI have the receipt.')).toBe(true);
});

test.each([
  ['only spaces', '  '],
  ['1,001 characters', 'x'.repeat(1_001)],
  ['an unpaired surrogate', 'a\ud800b'],
])('refuses details with %s', (_description, details) => {
  expect(isValidDetails(details)).toBe(false);
});
