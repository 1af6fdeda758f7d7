import { reportCardLost } from '@/tests/fixtures/cards';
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

test('credits a refund as a row that links to its purchase', async () => {
  await purchase.capture(4_000);

  await purchase.refund(1_500);

  expect(await listRowsOfType(server, member, 'refund')).toMatchObject([
    { amountCents: 1_500, status: 'posted', category: 'dining', relatedTransactionId: purchase.id },
  ]);
});

test('shows the refunded total on the purchase', async () => {
  await purchase.capture(4_000);

  await purchase.refund(1_500);
  await purchase.refund(500);

  expect(await purchase.getRow()).toMatchObject({ amountCents: -4_000, refundedCents: 2_000 });
});

test('credits a refund of an unknown purchase without a link', async () => {
  await purchase.refund(1_500);

  const [row] = await listRowsOfType(server, member, 'refund');
  expect(row).not.toHaveProperty('relatedTransactionId');
  expect(await getBalanceCents(server, member)).toBe(11_500);
});

test('links a refund that preceded its capture', async () => {
  await purchase.refund(1_500);

  await purchase.capture(4_000);

  expect(await listRowsOfType(server, member, 'refund')).toMatchObject([
    { relatedTransactionId: purchase.id },
  ]);
});

test('finds the purchase of a refund that arrives on the replacement card', async () => {
  await purchase.capture(4_000);
  const { issuerCardRef } = await reportCardLost(server, member);

  await purchase.refund(4_000, { issuerCardRef });

  expect(await purchase.getRow()).toMatchObject({ refundedCents: 4_000 });
});

test('notifies the member of a refund', async () => {
  await purchase.refund(1_500);

  expect(await listNotificationEvents(server, member, 'deposit')).toMatchObject([
    { kind: 'deposit', depositKind: 'refund', amountCents: 1_500, senderName: 'Café Boréal' },
  ]);
});
