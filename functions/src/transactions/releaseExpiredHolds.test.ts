import { createCardholder, preparePurchase, testMerchants } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { releaseExpiredHold, releaseExpiredHolds } from './releaseExpiredHolds';

async function createHold(mcc = '5814') {
  const server = createTestServer();
  const member = await createCardholder(server, { balanceCents: 10_000 });
  const purchase = preparePurchase(server, member.card, { ...testMerchants.cafe, mcc });
  await purchase.authorize(4_000);
  return { server, member, purchase };
}

function runJobAfter(server, duration) {
  server.clock.advanceBy(duration);
  return releaseExpiredHolds(server);
}

describe.each([
  ['a restaurant', '5814', 7],
  ['an airline', '3009', 7],
  ['a hotel', '7011', 31],
  ['a hotel chain', '3501', 31],
  ['a car rental', '7512', 31],
])('the hold of %s (MCC %s)', (_description, mcc, dayCount) => {
  test(`remains one second before ${dayCount} days`, async () => {
    const { server, member } = await createHold(mcc);

    await runJobAfter(server, { days: dayCount, seconds: -1 });

    expect(await getBalanceCents(server, member)).toBe(6_000);
  });

  test(`is released after ${dayCount} days`, async () => {
    const { server, purchase } = await createHold(mcc);

    await runJobAfter(server, { days: dayCount });

    expect(await purchase.getRow()).toMatchObject({
      status: 'reversed',
      releaseReason: 'hold_expired',
    });
  });
});

test('finds no work in a second run', async () => {
  const { server } = await createHold();
  await runJobAfter(server, { days: 7 });

  expect(await releaseExpiredHolds(server)).toEqual({ processedCount: 0, failedCount: 0 });
});

test('leaves a purchase that is captured after the job has queried it', async () => {
  const { server, purchase } = await createHold();
  server.clock.advanceBy({ days: 7 });
  await purchase.capture(4_000);

  await releaseExpiredHold(server.database, purchase);

  expect(await purchase.getRow()).toMatchObject({ status: 'posted', amountCents: -4_000 });
});

test('debits a capture that arrives after the expiry', async () => {
  const { server, member, purchase } = await createHold();
  await runJobAfter(server, { days: 8 });

  await purchase.capture(4_500);

  expect(await getBalanceCents(server, member)).toBe(5_500);
});

test('places no new hold when the authorization is repeated after the expiry', async () => {
  const { server, member, purchase } = await createHold();
  await runJobAfter(server, { days: 8 });

  await purchase.authorize(4_000);

  expect(await getBalanceCents(server, member)).toBe(10_000);
});

test('leaves a hold that is placed again after the job has queried it', async () => {
  const { server, member, purchase } = await createHold();
  server.clock.advanceBy({ days: 7 });
  await purchase.reverse(4_000);
  await purchase.authorize(7_000);

  await releaseExpiredHold(server.database, purchase);

  expect(await getBalanceCents(server, member)).toBe(7_000);
});
