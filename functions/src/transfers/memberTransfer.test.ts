import { randomUUID } from 'node:crypto';
import { notifications } from '@/domain/notifications/notification';
import { transactions } from '@/domain/transactions/transaction';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { setMemberStatus } from '@/tests/fixtures/members';
import { endAgreement } from '@/tests/fixtures/pay';
import { createTestServer } from '@/tests/fixtures/testServer';
import { createSenderAndRecipient, getTransfer, sendToMember } from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { cancelUncommittedRequest } from '../requests/cancelUncommittedRequest';

let server;
let sender;
let recipient;

beforeEach(async () => {
  server = createTestServer();
  ({ sender, recipient } = await createSenderAndRecipient(server));
});

test('leaves $30 of $50 after sending $20, with no fee', async () => {
  expect(await sendToMember(server, sender, recipient, { amountCents: 2_000 })).toMatchObject({
    balanceCents: 3_000,
    feeCents: 0,
  });
});

test('credits the recipient at once', async () => {
  await sendToMember(server, sender, recipient, { amountCents: 2_000 });

  expect(await getBalanceCents(server, recipient)).toBe(2_000);
});

test('gives the sender a row with the ID of the transfer', async () => {
  const { transferId } = await sendToMember(server, sender, recipient, { note: 'Pizza' });

  expect(await server.database.getDocument(transactions, transferId)).toMatchObject({
    type: 'p2p_out',
    status: 'posted',
    amountCents: -2_000,
    counterpartyName: 'Daniel O.',
    note: 'Pizza',
  });
});

test('gives the recipient a row with the public name of the sender and the note', async () => {
  await sendToMember(server, sender, recipient, { note: 'Pizza' });

  expect(await listMemberDocuments(server, transactions, recipient)).toMatchObject([
    { type: 'p2p_in', amountCents: 2_000, counterpartyName: 'Maya T.', note: 'Pizza' },
  ]);
});

test('notifies the recipient with the ID of their own row', async () => {
  await sendToMember(server, sender, recipient);

  const [row] = await listMemberDocuments(server, transactions, recipient);
  const [{ event }] = await listMemberDocuments(server, notifications, recipient);
  expect(event).toEqual({
    kind: 'transfer_received',
    transactionId: row.id,
    amountCents: 2_000,
    senderName: 'Maya T.',
  });
});

test('stores the fields of the receipt', async () => {
  const fields = { note: '', recipientContact: '+15145550177' };

  const { transferId } = await sendToMember(server, sender, recipient, fields);

  expect(await getTransfer(server, transferId)).toMatchObject({
    kind: 'member',
    status: 'completed',
    recipient: recipient.id,
    recipientName: 'Daniel O.',
    recipientContact: '+15145550177',
    note: null,
    balanceAfterCents: 3_000,
  });
});

test('does not reveal a contact that the sender did not supply', async () => {
  const { transferId } = await sendToMember(server, sender, recipient);

  expect(JSON.stringify(await getTransfer(server, transferId))).not.toContain(recipient.contact);
});

test('refuses one cent more than the balance', async () => {
  await expect(
    sendToMember(server, sender, recipient, { amountCents: 5_001 }),
  ).rejects.toMatchObject({ errorCode: 'insufficient_funds', details: { availableCents: 5_000 } });
});

test('refuses a transfer to oneself', async () => {
  await expect(sendToMember(server, sender, sender)).rejects.toMatchObject({
    errorCode: 'self_transfer',
  });
});

test('refuses an unknown recipient', async () => {
  await expect(sendToMember(server, sender, { id: randomUUID() })).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});

test.each(['offboarded', 'closed'])('refuses a recipient whose status is %s', async (status) => {
  await setMemberStatus(server, recipient, status);

  await expect(sendToMember(server, sender, recipient)).rejects.toMatchObject({
    errorCode: 'member_not_found',
  });
});

test('lets an offboarded member send what they hold', async () => {
  await setMemberStatus(server, sender, 'offboarded');

  expect(await sendToMember(server, sender, recipient)).toMatchObject({ balanceCents: 3_000 });
});

test('lets a member send after the agreement has ended', async () => {
  await endAgreement(server, sender.employer);

  expect(await sendToMember(server, sender, recipient)).toMatchObject({ balanceCents: 3_000 });
});

test('debits once for a repeated idempotency key', async () => {
  const idempotencyKey = randomUUID();

  await sendToMember(server, sender, recipient, { idempotencyKey });
  await sendToMember(server, sender, recipient, { idempotencyKey });

  expect(await getBalanceCents(server, sender)).toBe(3_000);
});

test('reports a transfer whose response was lost as completed after a restart', async () => {
  const idempotencyKey = randomUUID();
  const { transferId } = await sendToMember(server, sender, recipient, { idempotencyKey });

  expect(await cancelUncommittedRequest(server, sender.caller, { idempotencyKey })).toEqual({
    status: 'completed',
    response: { transferId, balanceCents: 3_000, feeCents: 0 },
  });
});

test('refuses a delayed request whose key was cancelled after a restart', async () => {
  const idempotencyKey = randomUUID();
  await cancelUncommittedRequest(server, sender.caller, { idempotencyKey });

  await expect(sendToMember(server, sender, recipient, { idempotencyKey })).rejects.toMatchObject({
    errorCode: 'request_cancelled',
  });
});
