import { randomUUID } from 'node:crypto';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import {
  createMemberWithETransfer,
  createSenderAndRecipient,
  getTransfer,
  requestETransferCancellation,
  sendETransferEvent,
  sendToMember,
  submitETransfer,
} from '@/tests/fixtures/transfers';
import { creditWallet, getBalanceCents } from '@/tests/fixtures/wallets';
import { toRefusal } from '../callables/errorMapping';

/** Returns `ok` or the error code. After a contention abort it retries with the same key, as the app does. */
async function getOutcome(request, idempotencyKey) {
  try {
    await request(idempotencyKey);
    return 'ok';
  } catch (error) {
    const { errorCode } = toRefusal(error);
    return errorCode === 'unavailable' ? getOutcome(request, idempotencyKey) : errorCode;
  }
}

function runConcurrently(requests) {
  return Promise.all(requests.map((request) => getOutcome(request, randomUUID())));
}

test('debits once after a double tap', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  const idempotencyKey = randomUUID();
  const sendTransfer = () => sendToMember(server, sender, recipient, { idempotencyKey });

  await runConcurrently([sendTransfer, sendTransfer]);

  expect(await getBalanceCents(server, sender)).toBe(3_000);
});

test('posts simultaneous transfers in both directions', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  await creditWallet(server, recipient, 1_000);

  await runConcurrently([
    (idempotencyKey) =>
      sendToMember(server, sender, recipient, { idempotencyKey, amountCents: 2_000 }),
    (idempotencyKey) =>
      sendToMember(server, recipient, sender, { idempotencyKey, amountCents: 700 }),
  ]);

  expect(await getBalanceCents(server, sender)).toBe(3_700);
  expect(await getBalanceCents(server, recipient)).toBe(2_300);
});

test('holds the daily limit under simultaneous e-Transfers', async () => {
  const server = createTestServer();
  const member = await createTestMember(server, { balanceCents: 1_000_000 });
  const submitTransfer = (idempotencyKey) =>
    submitETransfer(server, member, { idempotencyKey, amountCents: 120_000 });

  const outcomes = await runConcurrently([submitTransfer, submitTransfer, submitTransfer]);

  expect(outcomes.sort()).toEqual(['daily_limit_exceeded', 'ok', 'ok']);
});

test('refunds once after simultaneous failed and cancelled events', async () => {
  const server = createTestServer();
  const { member, transferId } = await createMemberWithETransfer(server);

  await runConcurrently([
    (eventId) => sendETransferEvent(server, { transferId, status: 'failed' }, eventId),
    (eventId) => sendETransferEvent(server, { transferId, status: 'cancelled' }, eventId),
  ]);

  expect(await getBalanceCents(server, member)).toBe(100_000);
});

test('ends a cancellation that races the completion in only one of them', async () => {
  const server = createTestServer();
  const { member, transferId } = await createMemberWithETransfer(server);
  await deliverOutbox(server);
  await requestETransferCancellation(server, member, transferId);

  await runConcurrently([
    () => deliverOutbox(server),
    (eventId) => sendETransferEvent(server, { transferId, status: 'completed' }, eventId),
  ]);

  const { status } = await getTransfer(server, transferId);
  expect([
    { status: 'completed', balanceCents: 75_000 },
    { status: 'cancelled', balanceCents: 100_000 },
  ]).toContainEqual({ status, balanceCents: await getBalanceCents(server, member) });
});
