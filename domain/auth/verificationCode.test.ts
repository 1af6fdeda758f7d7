import { verificationCodeSchema } from './verificationCode';

test('accepts a pasted code with spaces and keeps its leading zero', () => {
  expect(verificationCodeSchema.parse(' 012 345\n')).toBe('012345');
});

test.each(['12345', '1234567', '12345a'])('refuses "%s"', (text) => {
  expect(verificationCodeSchema.safeParse(text).success).toBe(false);
});
