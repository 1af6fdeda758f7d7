import { parseCodeInput } from './codeInput';

test.each([
  ['a typed digit is appended', '48', '482', '482'],
  [
    'a pasted message gives its code',
    '',
    'Your code is 482913. It expires in 10 minutes.',
    '482913',
  ],
  ['an autofilled code replaces a partial one', '11', '11482913', '482913'],
  ['a digit after a complete code starts a new one', '111111', '1111114', '4'],
])('%s', (_title, previousCode, text, expected) => {
  expect(parseCodeInput(previousCode, text)).toBe(expected);
});
