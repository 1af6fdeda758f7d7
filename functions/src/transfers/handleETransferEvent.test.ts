import { randomUUID } from 'node:crypto';
import { signWebhook } from '@/dev/server/postWebhook';
import { notifications } from '@/domain/notifications/notification';
import { transactions } from '@/domain/transactions/transaction';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import {
  createMemberWithETransfer,
  getTransfer,
  sendETransferEvent,
} from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { receiveWebhook } from '../webhooks/receiveWebhook';
import { handleETransferEvent } from './handleETransferEvent';

let server;
let member;
let transferId;

beforeEach(async () => {
  server = createTestServer();
  ({ member, transferId } = await createMemberWithETransfer(server));
  await deliverOutbox(server);
});

async function sendStatuses(statuses) {
  for (const status of statuses) await sendETransferEvent(server, { transferId, status });
}

function receiveSignedEvent(event, signerName = 'handleETransferEvent') {
  return receiveWebhook(
    server,
    handleETransferEvent,
    signWebhook(signerName, JSON.stringify(event)),
  );
}

test('records when the transfer completed', async () => {
  server.clock.advanceBy({ hours: 2 });

  await sendStatuses(['completed']);

  expect(await getTransfer(server, transferId)).toMatchObject({
    status: 'completed',
    sentAt: new Date('2027-01-08T17:00:00Z'),
    finalizedAt: new Date('2027-01-08T19:00:00Z'),
    failureReason: null,
  });
});

test.each([
  ['completed', 'posted'],
  ['failed', 'reversed'],
  ['cancelled', 'reversed'],
])('marks the row of a %s transfer as %s', async (status, rowStatus) => {
  await sendStatuses([status]);

  const row = await server.database.getDocument(transactions, transferId);
  expect(row.status).toBe(rowStatus);
});

test.each([
  [['failed']],
  [['cancelled']],
  [['failed', 'failed']],
  [['failed', 'cancelled']],
  [['cancelled', 'completed', 'failed']],
  [['failed', 'sent', 'failed']],
])('refunds once after the events %j', async (statuses) => {
  await sendStatuses(statuses);

  expect(await getBalanceCents(server, member)).toBe(100_000);
});

test.each(['sent', 'failed', 'cancelled'])('ignores %s after completed', async (status) => {
  await sendStatuses(['completed', status]);

  expect(await getTransfer(server, transferId)).toMatchObject({ status: 'completed' });
  expect(await getBalanceCents(server, member)).toBe(75_000);
});

test('logs an error when the provider completes a refunded transfer', async () => {
  await sendStatuses(['failed', 'completed']);

  expect(server.logger.error).toHaveBeenCalledWith(
    `e-Transfer ${transferId} is failed, but the provider reports completed`,
  );
});

test('answers a repeated event ID with the first response', async () => {
  await sendETransferEvent(server, { transferId, status: 'sent' }, 'event-1');
  await sendStatuses(['completed']);

  const response = await sendETransferEvent(server, { transferId, status: 'sent' }, 'event-1');

  expect(response).toEqual({ status: 'sent' });
});

test.each([
  ['recipient_declined', 'recipient_declined'],
  ['Account flagged by rule 17', 'provider_rejected'],
  [undefined, 'provider_rejected'],
])('stores the reason %j as %s', async (reason, failureReason) => {
  await sendETransferEvent(server, { transferId, status: 'failed', reason });

  expect(await getTransfer(server, transferId)).toMatchObject({ failureReason });
});

test.each([
  ['completed', { status: 'completed' }],
  ['failed', { status: 'failed' }],
  ['cancelled', { status: 'cancelled' }],
  ['expired', { status: 'cancelled', reason: 'expired' }],
])('notifies the sender once of the outcome %s', async (outcome, report) => {
  await sendETransferEvent(server, { transferId, ...report });
  await sendETransferEvent(server, { transferId, ...report });

  const inbox = await listMemberDocuments(server, notifications, member);
  expect(inbox.map(({ event }) => event)).toEqual([
    {
      kind: 'etransfer_outcome',
      transferId,
      amountCents: 25_000,
      recipientName: 'Priya Nair',
      outcome,
    },
  ]);
});

test('accepts an event signed by the e-Transfer provider', async () => {
  expect(await receiveSignedEvent({ transferId, status: 'completed' })).toEqual({
    status: 200,
    body: { status: 'completed' },
  });
});

test('refuses an event signed by the card issuer', async () => {
  const response = await receiveSignedEvent(
    { transferId, status: 'failed' },
    'handleCardIssuerEvent',
  );

  expect(response.status).toBe(401);
});

test('refuses an event for an unknown transfer', async () => {
  expect(await receiveSignedEvent({ transferId: randomUUID(), status: 'failed' })).toMatchObject({
    status: 400,
    body: { errorCode: 'transfer_not_found' },
  });
});
