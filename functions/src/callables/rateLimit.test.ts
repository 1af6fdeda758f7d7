import { createTestServer } from '@/tests/fixtures/testServer';
import { countAttempt } from './rateLimit';

const limit = { name: 'lookUp', maxAttemptCount: 2, windowMs: 60_000 };

let server;

beforeEach(() => {
  server = createTestServer({ time: '2027-01-08T17:00:20Z' });
});

function isAttemptAllowed(subject = 'maya') {
  return countAttempt(server, limit, subject).then(
    () => true,
    () => false,
  );
}

async function exhaustLimit() {
  await countAttempt(server, limit, 'maya');
  return countAttempt(server, limit, 'maya');
}

test('refuses an attempt above the limit and says when the window ends', async () => {
  await exhaustLimit();

  await expect(countAttempt(server, limit, 'maya')).rejects.toMatchObject({
    errorCode: 'rate_limited',
    details: { retryAt: '2027-01-08T17:01:00.000Z' },
  });
});

test('allows attempts again in the next window', async () => {
  await exhaustLimit();
  server.clock.setTime('2027-01-08T17:01:00Z');

  expect(await isAttemptAllowed()).toBe(true);
});

test('counts each subject separately', async () => {
  await exhaustLimit();

  expect(await isAttemptAllowed('daniel')).toBe(true);
});

test('does not count a released attempt', async () => {
  const lastAttempt = await exhaustLimit();

  await lastAttempt.release();

  expect(await isAttemptAllowed()).toBe(true);
});

test('does not let concurrent attempts exceed the limit', async () => {
  const outcomes = await Promise.all(Array.from({ length: 6 }, () => isAttemptAllowed()));

  expect(outcomes.filter(Boolean).length).toBeLessThanOrEqual(2);
});
