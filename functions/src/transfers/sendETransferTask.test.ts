import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import {
  createMemberWithETransfer,
  getTransfer,
  sendETransferEvent,
} from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { listDocuments } from '../database/paging';

let sendTransfer;
let server;
let member;
let transferId;

beforeEach(async () => {
  sendTransfer = jest.fn().mockResolvedValue({ status: 'sent' });
  server = createTestServer({ eTransfer: { sendTransfer } });
  ({ member, transferId } = await createMemberWithETransfer(server));
});

/** Fails one delivery, and advances the clock to the time of its retry. */
async function deliverWithTimeout() {
  sendTransfer.mockRejectedValueOnce(new Error('Request timeout'));
  await deliverOutbox(server);
  server.clock.advanceBy({ minutes: 1 });
}

async function listCollectionsContaining(text) {
  const names = [];
  for (const collection of await server.database.firestore.listCollections()) {
    if (JSON.stringify(await listDocuments(collection)).includes(text)) names.push(collection.id);
  }
  return names;
}

test('gives the provider the order with its answer', async () => {
  await deliverOutbox(server);

  expect(sendTransfer).toHaveBeenCalledWith({
    transferId,
    senderName: 'Maya Tremblay',
    recipientName: 'Priya Nair',
    contact: 'priya@example.com',
    amountCents: 25_000,
    securityQuestion: 'Name of our street?',
    securityAnswer: 'Marquette',
  });
});

test('marks the transfer as sent when the provider accepts it', async () => {
  server.clock.advanceBy({ seconds: 2 });

  await deliverOutbox(server);

  expect(await getTransfer(server, transferId)).toMatchObject({
    status: 'sent',
    sentAt: new Date('2027-01-08T17:00:02Z'),
  });
});

test('fails and refunds a transfer that the provider rejects', async () => {
  sendTransfer.mockResolvedValue({ status: 'failed', reason: 'recipient_unreachable' });

  await deliverOutbox(server);

  expect(await getTransfer(server, transferId)).toMatchObject({
    status: 'failed',
    failureReason: 'recipient_unreachable',
    sentAt: null,
  });
  expect(await getBalanceCents(server, member)).toBe(100_000);
});

test('does not refund after a provider timeout', async () => {
  await deliverWithTimeout();

  expect(await getTransfer(server, transferId)).toMatchObject({ status: 'submitted' });
  expect(await getBalanceCents(server, member)).toBe(75_000);
});

test('retries with the same transfer ID after a timeout', async () => {
  await deliverWithTimeout();

  await deliverOutbox(server);

  expect(sendTransfer.mock.calls).toMatchObject([[{ transferId }], [{ transferId }]]);
});

test('does not send again a transfer that was refunded after a timeout', async () => {
  await deliverWithTimeout();
  await sendETransferEvent(server, { transferId, status: 'failed' });

  await deliverOutbox(server);

  expect(sendTransfer).toHaveBeenCalledTimes(1);
});

test('keeps a completion that arrives before the response to the send request', async () => {
  sendTransfer.mockImplementation(async () => {
    await sendETransferEvent(server, { transferId, status: 'completed' });
    return { status: 'sent' };
  });

  await deliverOutbox(server);

  expect(await getTransfer(server, transferId)).toMatchObject({
    status: 'completed',
    sentAt: new Date('2027-01-08T17:00:00Z'),
  });
});

test('stores the answer only in the outbox', async () => {
  expect(await listCollectionsContaining('Marquette')).toEqual(['outbox']);
});

test('deletes the answer once the provider has it', async () => {
  await deliverOutbox(server);

  expect(await listCollectionsContaining('Marquette')).toEqual([]);
});
