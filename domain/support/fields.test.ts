import { messageBodySchema, supportEmailFieldsSchema } from './fields';

const replyToEmailSchema = supportEmailFieldsSchema.shape.replyToEmail;

test('accepts a message of several lines with emoji', () => {
  expect(messageBodySchema.parse(' Merci 🙂\nMaya\n')).toBe('Merci 🙂\nMaya');
});

test.each([
  ['of white space', ' \n '],
  ['of 2,001 characters', 'x'.repeat(2_001)],
  ['with a control character', 'Hello\u001B[2J'],
  ['with an unpaired surrogate', 'Hello\uD83D'],
])('refuses a message %s', (_description, body) => {
  expect(messageBodySchema.safeParse(body).success).toBe(false);
});

test('normalizes a reply address', () => {
  expect(replyToEmailSchema.parse(' Daniel@Example.com ')).toBe('daniel@example.com');
});

test.each([
  '(514) 555-0142',
  'daniel@example.com, other@example.com',
  'daniel@example.com\r\nBcc: other@example.com',
])('refuses the reply address %j', (text) => {
  expect(replyToEmailSchema.safeParse(text).success).toBe(false);
});
