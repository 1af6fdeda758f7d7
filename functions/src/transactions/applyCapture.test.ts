import { wallets } from '@/domain/ledger/wallet';
import { setCardLocked } from '@/tests/fixtures/cards';
import { listNotificationEvents } from '@/tests/fixtures/pay';
import { createCardholder, listRowsOfType, preparePurchase } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let server, member, purchase;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  purchase = preparePurchase(server, member.card);
});

test('posts a $20 authorization captured at $24 as one row of $24', async () => {
  await purchase.authorize(2_000);

  await purchase.capture(2_400);

  expect(await listRowsOfType(server, member, 'card_purchase')).toMatchObject([
    { status: 'posted', amountCents: -2_400, authorizedCents: 2_000 },
  ]);
});

test('returns the rest of a hold that is captured for less', async () => {
  await purchase.authorize(10_000);

  await purchase.capture(4_200);

  expect(await getBalanceCents(server, member)).toBe(5_800);
});

test('keeps the time of the authorization', async () => {
  await purchase.authorize(2_000);
  server.clock.advanceBy({ days: 2 });

  await purchase.capture(2_000);

  expect(await purchase.getRow()).toMatchObject({ createdAt: new Date('2027-01-08T17:00:00Z') });
});

test('adds a further capture to the same row', async () => {
  await purchase.authorize(5_000);
  await purchase.capture(3_000);

  await purchase.capture(1_500);

  expect(await purchase.getRow()).toMatchObject({ amountCents: -4_500 });
});

test('debits once when the capture precedes its authorization', async () => {
  await purchase.capture(9_000);

  expect(await purchase.authorize(9_000)).toEqual({ approved: true });
  expect(await getBalanceCents(server, member)).toBe(1_000);
});

test('posts a capture after a decline on a locked card', async () => {
  await setCardLocked(server, member, true);
  await purchase.authorize(2_000);

  await purchase.capture(2_000);

  const row = await purchase.getRow();
  expect(row).toMatchObject({ status: 'posted', amountCents: -2_000 });
  expect(row).not.toHaveProperty('declineReason');
});

test('covers a capture above the balance as a shortfall', async () => {
  await purchase.authorize(9_000);

  await purchase.capture(10_800);

  expect(await server.database.getDocument(wallets, member.id)).toMatchObject({
    balanceCents: 0,
    shortfallCents: 800,
  });
});

test('posts each capture without an authorizationId as its own row', async () => {
  await purchase.capture(375, { authorizationId: undefined });
  await purchase.capture(375, { authorizationId: undefined });

  expect(await listRowsOfType(server, member, 'card_purchase')).toMatchObject([
    { amountCents: -375 },
    { amountCents: -375 },
  ]);
});

test('notifies the member of a capture that had no hold', async () => {
  await purchase.capture(375);

  expect(await listNotificationEvents(server, member, 'purchase')).toMatchObject([
    { kind: 'purchase', amountCents: 375 },
  ]);
});

test('does not notify the member again when a hold is captured', async () => {
  await purchase.authorize(2_000);

  await purchase.capture(2_400);

  expect(await listNotificationEvents(server, member, 'purchase')).toHaveLength(1);
});
