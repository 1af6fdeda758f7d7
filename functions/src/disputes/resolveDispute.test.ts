import { randomUUID } from 'node:crypto';
import { disputes } from '@/domain/disputes/dispute';
import { approveDispute, declineDispute, disputePurchase } from '@/tests/fixtures/disputes';
import { createTestOffer } from '@/tests/fixtures/offers';
import { listNotificationEvents } from '@/tests/fixtures/pay';
import { createCardholder, createPostedPurchase, listRowsOfType } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { postDueCashback } from '../rewards/postDueCashback';

let server, member, purchase;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  purchase = await createPostedPurchase(server, member.card, 4_000);
  await disputePurchase(server, member, purchase);
});

test('credits an approved dispute as one refund row', async () => {
  await approveDispute(server, purchase);

  expect(await listRowsOfType(server, member, 'refund')).toMatchObject([
    { amountCents: 4_000, disputeId: purchase.id, relatedTransactionId: purchase.id },
  ]);
});

test('credits once when two agents approve at the same time', async () => {
  await Promise.allSettled([
    approveDispute(server, purchase, 1_000),
    approveDispute(server, purchase, 1_000),
  ]);

  expect(await getBalanceCents(server, member)).toBe(7_000);
});

test.each([
  [1_500, 2_500],
  [4_000, 0],
])('after a refund of %i cents credits the remaining %i', async (refundCents, expectedCents) => {
  await purchase.refund(refundCents);

  expect(await approveDispute(server, purchase)).toEqual({ creditedCents: expectedCents });
  expect(await getBalanceCents(server, member)).toBe(10_000);
});

test('refuses one cent above the unrefunded amount', async () => {
  await purchase.refund(1_500);

  await expect(approveDispute(server, purchase, 2_501)).rejects.toMatchObject({
    errorCode: 'amount_exceeds_available',
    details: { availableCents: 2_500 },
  });
});

test('does not pay again when the merchant refunds later', async () => {
  await approveDispute(server, purchase);

  await purchase.refund(4_000);

  expect(await getBalanceCents(server, member)).toBe(10_000);
});

test('pays the part of later refunds that exceeds a partial credit', async () => {
  await approveDispute(server, purchase, 1_000);

  await purchase.refund(600);
  await purchase.refund(900);

  expect(await getBalanceCents(server, member)).toBe(7_500);
});

test('takes back the cash back of a credited purchase', async () => {
  const { merchant } = await createTestOffer(server, { settlementWindowDays: 0 });
  const partnerPurchase = await createPostedPurchase(server, member.card, 2_000, merchant);
  await postDueCashback(server);
  await disputePurchase(server, member, partnerPurchase);

  await approveDispute(server, partnerPurchase);

  expect(await getBalanceCents(server, member)).toBe(6_000);
});

test('declines with a reason and no credit', async () => {
  await declineDispute(server, purchase, 'The order was delivered.');

  expect(await server.database.getDocument(disputes, purchase.id)).toMatchObject({
    status: 'declined',
    declineReason: 'The order was delivered.',
  });
  expect(await getBalanceCents(server, member)).toBe(6_000);
});

test('refuses an unknown dispute', async () => {
  await expect(approveDispute(server, { id: randomUUID() })).rejects.toMatchObject({
    errorCode: 'dispute_not_found',
  });
});

describe.each([
  ['approved', approveDispute],
  ['declined', declineDispute],
])('once %s', (outcome, resolveWithOutcome) => {
  beforeEach(() => resolveWithOutcome(server, purchase));

  test('shows the outcome on the row', async () => {
    expect(await purchase.getRow()).toMatchObject({ disputeStatus: outcome });
  });

  test('notifies the member', async () => {
    expect(await listNotificationEvents(server, member, 'dispute_outcome')).toContainEqual({
      kind: 'dispute_outcome',
      transactionId: purchase.id,
      amountCents: 4_000,
      merchant: 'Café Boréal',
      outcome,
    });
  });

  test('refuses a further approval', async () => {
    await expect(approveDispute(server, purchase)).rejects.toMatchObject({
      errorCode: 'dispute_final',
    });
  });
});
