import { formatInvitationCode, invitationCodeSchema } from './invitationCode';

test.each([
  ['7kq', '7KQ'],
  ['7KQ4M-', '7KQ4M'],
  ['7kq4m2', '7KQ4M-2'],
  [' 7kq4m 2xh9p ', '7KQ4M-2XH9P'],
  ['7KQ4M2XH9PZZ', '7KQ4M-2XH9P'],
  ['Open this link on your phone: sunup://welcome?code=7KQ4M-2XH9P', '7KQ4M-2XH9P'],
])('formats "%s" as %s', (text, expected) => {
  expect(formatInvitationCode(text)).toBe(expected);
});

test.each(['7KQ4M-2XH9P', '7kq4m 2xh9p', '7KQ4M–2XH9P'])('normalizes "%s"', (text) => {
  expect(invitationCodeSchema.parse(text)).toBe('7KQ4M2XH9P');
});

test.each(['', '7KQ4M-2XH9', '7KQ4M-2XH9PZ'])(
  'refuses "%s", which has the wrong length',
  (text) => {
    expect(invitationCodeSchema.safeParse(text).success).toBe(false);
  },
);
