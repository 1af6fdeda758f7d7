import { randomUUID } from 'node:crypto';
import { toRefusal } from '@/functions/src/callables/errorMapping';
import { getCard, setCardLocked } from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { recordShift, runPayday, takeAdvance } from '@/tests/fixtures/pay';
import { createCardholder, listRowsOfType, preparePurchase } from '@/tests/fixtures/purchases';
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

test('debits once for 20 simultaneous requests with one key', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  const idempotencyKey = randomUUID();
  const sendTransfer = () => sendToMember(server, sender, recipient, { idempotencyKey });

  const outcomes = await runConcurrently(Array(20).fill(sendTransfer));

  expect(outcomes).toEqual(Array(20).fill('ok'));
  expect(await getBalanceCents(server, sender)).toBe(3_000);
});

test('accepts 5 of 20 simultaneous debits when the balance covers 5', async () => {
  const server = createTestServer();
  const { sender, recipient } = await createSenderAndRecipient(server);
  const sendTransfer = (idempotencyKey) =>
    sendToMember(server, sender, recipient, { idempotencyKey, amountCents: 1_000 });

  const outcomes = await runConcurrently(Array(20).fill(sendTransfer));

  expect(outcomes.sort()).toEqual([
    ...Array(15).fill('insufficient_funds'),
    ...Array(5).fill('ok'),
  ]);
  expect(await getBalanceCents(server, recipient)).toBe(5_000);
});

test('pays exactly the wages when an advance races their settlement', async () => {
  const server = createTestServer();
  const member = await createTestMember(server);
  await recordShift(server, member, { grossCents: 20_000 });

  await runConcurrently([
    () => runPayday(server, member.employer),
    (idempotencyKey) =>
      takeAdvance(server, member, 4_000, { idempotencyKey, payPeriodStart: '2026-12-28' }),
  ]);

  expect(await getBalanceCents(server, member)).toBe(20_000);
});

test('either holds or declines an authorization that races a lock', async () => {
  const server = createTestServer();
  const member = await createCardholder(server, { balanceCents: 10_000 });
  const purchase = preparePurchase(server, member.card);

  await runConcurrently([
    (eventId) => purchase.authorize(2_000, { eventId }),
    () => setCardLocked(server, member, true),
  ]);

  const { status, declineReason } = await purchase.getRow();
  expect([
    { status: 'pending', balanceCents: 8_000 },
    { status: 'failed', declineReason: 'card_locked', balanceCents: 10_000 },
  ]).toContainEqual({ status, declineReason, balanceCents: await getBalanceCents(server, member) });
  expect(await getCard(server, member.card)).toMatchObject({ status: 'locked' });
});

test('approves one of two simultaneous authorizations that the balance covers once', async () => {
  const server = createTestServer();
  const member = await createCardholder(server, { balanceCents: 10_000 });
  const authorizePurchase = () => preparePurchase(server, member.card).authorize(6_000);

  await runConcurrently([authorizePurchase, authorizePurchase]);

  const rows = await listRowsOfType(server, member, 'card_purchase');
  expect(rows.map(({ status }) => status).sort()).toEqual(['failed', 'pending']);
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

test('enforces the daily limit under simultaneous e-Transfers', async () => {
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

test('either completes or cancels an e-Transfer whose cancellation races its completion', async () => {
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
