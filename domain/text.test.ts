import { nameSchema, normalizeSearchText } from './text';

test.each([
  ['Montréal', 'montreal'],
  ['St. John’s', 'st johns'],
  ['Trois-Rivières', 'trois rivieres'],
  ['  Loom & Lake ', 'loom lake'],
])('normalizeSearchText converts %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['   ', 'Maya\nBcc: other@example.com', 'Maya \uD800', 'M'.repeat(81)])(
  'nameSchema refuses %j',
  (name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  },
);
