import { filterEmulatorOutput } from './emulatorOutput';

test('shows what a function prints, without the prefix', () => {
  expect(filterEmulatorOutput('>  SMS to +15145550100: 123456')).toBe(
    'SMS to +15145550100: 123456',
  );
});

test('ignores terminal colours', () => {
  expect(filterEmulatorOutput('\u001B[90m> \u001B[39m Card issued')).toBe('Card issued');
});

test('shows an error that a function logs', () => {
  expect(filterEmulatorOutput('>  {"severity":"ERROR"}')).toBe('{"severity":"ERROR"}');
});

test.each([
  'Error: Could not start Firestore Emulator, port taken.',
  '⬢  functions: Failed to load function definition from source',
  '⚠  functions: TypeError: handler is not a function',
  '⚠  firestore.rules:4:7 - ERROR Unexpected "allow".',
])('shows the failure "%s"', (line) => {
  expect(filterEmulatorOutput(line)).toBe(line);
});

test.each([
  'i  functions: Beginning execution of "northamerica-northeast1-createAdvance"',
  '>  {"severity":"DEBUG","message":"Callable request verification passed"}',
  '⚠  functions: Your requested "node" version "22" doesn\'t match your global version "20".',
])('hides the routine line "%s"', (line) => {
  expect(filterEmulatorOutput(line)).toBeNull();
});
