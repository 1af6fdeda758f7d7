import { passwordSchema } from './password';

test.each([
  [9, false],
  [10, true],
  [256, true],
  [257, false],
])('a password of %i characters is valid: %s', (length, expected) => {
  expect(passwordSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});

test('keeps the spaces around a password', () => {
  expect(passwordSchema.parse(' correct horse ')).toBe(' correct horse ');
});
