import { transferContracts } from './api';
import { noteSchema } from './fields';

function parseETransfer(fields) {
  return transferContracts.eTransfer.request.safeParse({
    idempotencyKey: '0b8f6f3e-5d0c-4c57-9a55-2f1f6f0c9a11',
    recipientName: 'Priya Nair',
    contact: 'priya@example.com',
    amountCents: 25_000,
    securityQuestion: 'Name of our street?',
    securityAnswer: 'Marquette',
    ...fields,
  });
}

test('accepts a question and an answer with accents', () => {
  const fields = { securityQuestion: "Nom de l'école?", securityAnswer: 'Laurière' };

  expect(parseETransfer(fields).data).toMatchObject(fields);
});

test('composes an accent that arrives as a separate code point', () => {
  const { data } = parseETransfer({ securityAnswer: 'Laurie\u0300re' });

  expect(data.securityAnswer).toBe('Lauri\u00E8re');
});

test('trims the space that a keyboard adds after the answer', () => {
  expect(parseETransfer({ securityAnswer: 'Marquette ' }).data.securityAnswer).toBe('Marquette');
});

test.each([
  ['securityQuestion', 5],
  ['securityQuestion', 40],
  ['securityAnswer', 3],
  ['securityAnswer', 25],
])('accepts a %s of %i characters', (field, length) => {
  expect(parseETransfer({ [field]: '7'.repeat(length) }).success).toBe(true);
});

test.each([
  ['securityQuestion', 'Who?', 'too_small'],
  ['securityQuestion', 'x'.repeat(41), 'too_big'],
  ['securityQuestion', 'Two\nlines?', 'custom'],
  ['securityAnswer', 'xy', 'too_small'],
  ['securityAnswer', 'x'.repeat(26), 'too_big'],
  ['securityAnswer', 'two words', 'invalid_string'],
  ['securityAnswer', 'St-Denis', 'invalid_string'],
])('refuses the %s %j as %s', (field, value, code) => {
  const { error } = parseETransfer({ [field]: value });

  expect(error.issues[0]).toMatchObject({ path: [field], code });
});

test.each([
  ['Is it Marquette?', 'Marquette'],
  ['Is it MARQUETTE?', 'marquette'],
  ["Nom de l'école?", 'ecole'],
  ['Type abc123 to accept', 'c12'],
])('refuses the question %j with the answer %j that it contains', (question, answer) => {
  const { error } = parseETransfer({ securityQuestion: question, securityAnswer: answer });

  expect(error.issues).toMatchObject([{ path: ['securityAnswer'], code: 'custom' }]);
});

test('parses a blank note as an empty one', () => {
  expect(noteSchema.parse('  ')).toBe('');
});

test('refuses a note of 141 characters', () => {
  expect(noteSchema.safeParse('x'.repeat(141)).error.issues).toMatchObject([{ code: 'too_big' }]);
});
