import { hasLockTimeoutElapsed, isPasswordEntryRecent } from './timeouts';

describe('hasLockTimeoutElapsed', () => {
  const start = { wallMs: 0, monotonicMs: 0 };

  test.each([
    ['just under five minutes', { wallMs: 299_999, monotonicMs: 299_999 }, false],
    ['five minutes', { wallMs: 300_000, monotonicMs: 300_000 }, true],
    ['five minutes with the monotonic clock paused', { wallMs: 300_000, monotonicMs: 10 }, true],
    [
      'five minutes with the wall clock set back by four',
      { wallMs: 60_000, monotonicMs: 300_000 },
      true,
    ],
    ['a wall clock set before the start', { wallMs: -1, monotonicMs: 10 }, true],
  ])('after %s (%j), returns %s', (_description, end, expected) => {
    expect(hasLockTimeoutElapsed(start, end)).toBe(expected);
  });
});

describe('isPasswordEntryRecent', () => {
  const nowMs = Date.parse('2027-01-08T12:05:00Z');

  test.each([
    ['just under five minutes ago', Date.parse('2027-01-08T12:00:01Z'), true],
    ['five minutes ago', Date.parse('2027-01-08T12:00:00Z'), false],
    ['in the future', Date.parse('2027-01-08T12:05:01Z'), false],
    ['never', null, false],
  ])('for an entry made %s (%s), returns %s', (_description, enteredAtMs, expected) => {
    expect(isPasswordEntryRecent(enteredAtMs, nowMs)).toBe(expected);
  });
});
