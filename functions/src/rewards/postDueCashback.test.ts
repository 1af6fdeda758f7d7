import { wallets } from '@/domain/ledger/wallet';
import { cashbackTotals } from '@/domain/rewards/cashback';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestOffer } from '@/tests/fixtures/offers';
import { listNotificationEvents } from '@/tests/fixtures/pay';
import { createCardholder, listRowsOfType, preparePurchase } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { postCashback, postDueCashback } from './postDueCashback';

let server, member, offer, purchase;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  offer = await createTestOffer(server, { ratePct: 5, settlementWindowDays: 7 });
  purchase = preparePurchase(server, member.card, offer.merchant);
});

async function captureAndSettle(amountCents) {
  await purchase.capture(amountCents);
  server.clock.advanceBy({ days: 7 });
  await postDueCashback(server);
}

test('starts the settlement window at the capture', async () => {
  await purchase.authorize(1_600);
  server.clock.advanceBy({ days: 1 });

  await purchase.capture(1_840);

  expect(await purchase.getRow()).toMatchObject({
    cashbackCents: 92,
    cashbackRatePct: 5,
    cashbackDueAt: new Date('2027-01-16T17:00:00Z'),
  });
});

test('credits nothing one second before the window ends', async () => {
  await purchase.capture(4_000);
  server.clock.advanceBy({ days: 7, seconds: -1 });

  await postCashback(server.database, purchase);

  expect(await getBalanceCents(server, member)).toBe(6_000);
});

test('credits cash back once when the window has ended', async () => {
  await captureAndSettle(4_000);

  await postCashback(server.database, purchase);

  expect(await listRowsOfType(server, member, 'cashback')).toMatchObject([
    { amountCents: 200, merchant: 'Café Boréal', relatedTransactionId: purchase.id },
  ]);
});

test('notifies the member of the credit', async () => {
  await captureAndSettle(4_000);

  expect(await listNotificationEvents(server, member, 'cashback')).toContainEqual({
    kind: 'cashback',
    transactionId: purchase.id,
    amountCents: 200,
    brand: 'Café Boréal',
  });
});

test('credits nothing for a hold', async () => {
  await purchase.authorize(4_000);
  server.clock.advanceBy({ days: 7 });

  await postDueCashback(server);

  expect(await listRowsOfType(server, member, 'cashback')).toEqual([]);
});

test('uses the terms of the day of purchase', async () => {
  await purchase.authorize(4_000);
  await createTestOffer(server, { ...offer, ratePct: 1, active: false });

  await captureAndSettle(4_000);

  expect(await getBalanceCents(server, member)).toBe(6_200);
});

test('gives no cash back under an inactive offer', async () => {
  await createTestOffer(server, { ...offer, active: false });

  await captureAndSettle(4_000);

  expect(await getBalanceCents(server, member)).toBe(6_000);
});

test.each([
  ['another merchant with the name of the brand', { id: 'other-merchant' }],
  ['an ATM of the partner', { mcc: '6011' }],
])('gives no cash back at %s', async (_description, merchantFields) => {
  await purchase.capture(4_000, { merchant: { ...offer.merchant, ...merchantFields } });

  expect(await purchase.getRow()).toMatchObject({ cashbackCents: 0 });
});

test('pays on the amount net of an earlier refund', async () => {
  await purchase.refund(1_000);

  await captureAndSettle(4_000);

  expect(await listRowsOfType(server, member, 'cashback')).toMatchObject([{ amountCents: 150 }]);
});

test('takes back the share of a later refund', async () => {
  await captureAndSettle(4_000);

  await purchase.refund(1_000);

  expect(await getBalanceCents(server, member)).toBe(7_150);
});

test('pays only the difference for a later capture', async () => {
  await captureAndSettle(4_010);

  await captureAndSettle(990);

  expect(await getBalanceCents(server, member)).toBe(5_250);
});

test('keeps the balance at zero when the refund only repays a shortfall', async () => {
  await captureAndSettle(4_000);
  await preparePurchase(server, member.card).capture(11_200);

  await purchase.refund(4_000);

  expect(await server.database.getDocument(wallets, member.id)).toMatchObject({
    balanceCents: 0,
    shortfallCents: 1_200,
  });
});

test('keeps one total of earned and pending cash back per brand', async () => {
  await captureAndSettle(4_000);
  await purchase.refund(1_000);
  await preparePurchase(server, member.card, offer.merchant).capture(1_840);

  expect(await listMemberDocuments(server, cashbackTotals, member)).toMatchObject([
    { offerId: offer.id, brand: 'Café Boréal', earnedCents: 150, pendingCents: 92 },
  ]);
});
