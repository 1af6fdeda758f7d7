import { EMPTY_ENTRY, getEntryCents, getEntryParts, reduceAmountEntry } from './amountEntry';

test.each([
  ['replaces a leading zero', '0', '5', '5'],
  ['appends a digit', '2', '0', '20'],
  ['starts the decimals', '0', 'decimal', '0.'],
  ['ignores a second decimal separator', '1.5', 'decimal', '1.5'],
  ['ignores a third decimal', '1.25', '5', '1.25'],
  ['ignores a digit above the maximum amount', '999999', '9', '999999'],
  ['deletes the last character', '1.', 'backspace', '1'],
  ['returns to zero after the last digit is deleted', '7', 'backspace', EMPTY_ENTRY],
  ['clears every digit', '80.60', 'clear', EMPTY_ENTRY],
])('the reducer %s', (_description, entry, key, expected) => {
  expect(reduceAmountEntry(entry, key)).toBe(expected);
});

test.each([
  ['80.6', 8_060],
  ['20.', 2_000],
  ['0.07', 7],
])('the entry %s is %i cents', (entry, expected) => {
  expect(getEntryCents(entry)).toBe(expected);
});

test.each([
  ['1234', 'en', { whole: '$1,234', fraction: '' }],
  ['20.', 'en', { whole: '$20', fraction: '.' }],
  ['20.50', 'en', { whole: '$20', fraction: '.50' }],
  ['20', 'fr', { whole: '20', fraction: '\u00A0$' }],
  ['20.5', 'fr', { whole: '20', fraction: ',5\u00A0$' }],
])('the entry %s shows only its typed decimals in %s', (entry, language, expected) => {
  expect(getEntryParts(entry, language)).toEqual(expected);
});
