import { randomUUID } from 'node:crypto';
import { disputes } from '@/domain/disputes/dispute';
import { disputePurchase } from '@/tests/fixtures/disputes';
import { createTestMember } from '@/tests/fixtures/members';
import { createCardholder, listRowsOfType, preparePurchase } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';

let server, member, purchase;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  purchase = preparePurchase(server, member.card);
});

function expectNotAllowed(row) {
  return expect(disputePurchase(server, member, row)).rejects.toMatchObject({
    errorCode: 'dispute_not_allowed',
  });
}

test('opens a dispute for the unrefunded amount', async () => {
  await purchase.capture(4_000);
  await purchase.refund(1_000);

  const { disputeId } = await disputePurchase(server, member, purchase, { reason: 'duplicate' });

  expect(await server.database.getDocument(disputes, disputeId)).toMatchObject({
    memberId: member.id,
    status: 'open',
    reason: 'duplicate',
    amountCents: 3_000,
  });
});

test('shows the open dispute on the row, also after a later event', async () => {
  await purchase.capture(4_000);
  await disputePurchase(server, member, purchase);

  await purchase.capture(500);

  expect(await purchase.getRow()).toMatchObject({ disputeStatus: 'open' });
});

test('answers a repeated idempotencyKey with the same dispute', async () => {
  await purchase.capture(4_000);
  const request = { idempotencyKey: randomUUID() };
  await disputePurchase(server, member, purchase, request);

  expect(await disputePurchase(server, member, purchase, request)).toEqual({
    disputeId: purchase.id,
  });
});

test('refuses a second dispute of one purchase', async () => {
  await purchase.capture(4_000);
  await disputePurchase(server, member, purchase);

  await expectNotAllowed(purchase);
});

test('refuses a pending purchase', async () => {
  await purchase.authorize(4_000);

  await expectNotAllowed(purchase);
});

test('refuses a fully refunded purchase', async () => {
  await purchase.capture(4_000);
  await purchase.refund(4_000);

  await expectNotAllowed(purchase);
});

test('refuses a row that is not a card transaction', async () => {
  const [deposit] = await listRowsOfType(server, member, 'deposit');

  await expectNotAllowed(deposit);
});

test('treats the purchase of another member as not found', async () => {
  await purchase.capture(4_000);
  const colleague = await createTestMember(server, { employer: member.employer });

  await expect(disputePurchase(server, colleague, purchase)).rejects.toMatchObject({
    errorCode: 'transaction_not_found',
  });
});
