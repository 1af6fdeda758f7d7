import { randomUUID } from 'node:crypto';
import { transactions } from '@/domain/transactions/transaction';
import { createTestMember, setMemberStatus } from '@/tests/fixtures/members';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getTransfer, submitETransfer } from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createTestMember(server, { balanceCents: 100_000 });
});

test('debits the wallet at once', async () => {
  await submitETransfer(server, member, { amountCents: 25_000 });

  expect(await getBalanceCents(server, member)).toBe(75_000);
});

test('adds a pending row with the ID of the transfer', async () => {
  const { transferId } = await submitETransfer(server, member);

  expect(await server.database.getDocument(transactions, transferId)).toMatchObject({
    type: 'etransfer_out',
    status: 'pending',
    amountCents: -25_000,
    counterpartyName: 'Priya Nair',
    transferId,
  });
});

test('stores a submitted transfer that expires in 30 days', async () => {
  const { transferId } = await submitETransfer(server, member);

  expect(await getTransfer(server, transferId)).toMatchObject({
    kind: 'etransfer',
    status: 'submitted',
    recipient: 'priya@example.com',
    balanceAfterCents: 75_000,
    createdAt: new Date('2027-01-08T17:00:00Z'),
    expiresAt: new Date('2027-02-07T17:00:00Z'),
  });
});

test('refuses one cent more than the balance', async () => {
  await expect(submitETransfer(server, member, { amountCents: 100_001 })).rejects.toMatchObject({
    errorCode: 'insufficient_funds',
    details: { availableCents: 100_000 },
  });
});

test('debits once for a repeated idempotency key', async () => {
  const idempotencyKey = randomUUID();

  await submitETransfer(server, member, { idempotencyKey });
  await submitETransfer(server, member, { idempotencyKey });

  expect(await getBalanceCents(server, member)).toBe(75_000);
});

test('refuses a repeated idempotency key with another answer', async () => {
  const idempotencyKey = randomUUID();
  await submitETransfer(server, member, { idempotencyKey });

  await expect(
    submitETransfer(server, member, { idempotencyKey, securityAnswer: 'Fabre' }),
  ).rejects.toMatchObject({ errorCode: 'idempotency_conflict' });
});

test('lets an offboarded member send what they hold', async () => {
  await setMemberStatus(server, member, 'offboarded');

  expect(await submitETransfer(server, member)).toMatchObject({ balanceCents: 75_000 });
});
