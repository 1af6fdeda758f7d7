import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { postWebhook, sendWebhookRequest, signWebhook } from '@/dev/server/postWebhook';
import { createCardholder, listRowsOfType, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { webhooks } from '../areas';
import { receiveWebhook } from './receiveWebhook';

const WEBHOOK_NAME = 'handleCardIssuerEvent';

let server, member, event;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  event = {
    type: 'authorization',
    issuerCardRef: member.card.issuerCardRef,
    amountCents: 2_000,
    merchant: testMerchants.cafe,
  };
});

function receiveEvent(fields, eventId) {
  const request = signWebhook(WEBHOOK_NAME, JSON.stringify({ ...event, ...fields }), { eventId });
  return receiveWebhook(server, webhooks[WEBHOOK_NAME], request);
}

async function expectRefusal(request, status, errorCode) {
  const response = await receiveWebhook(server, webhooks[WEBHOOK_NAME], request);

  expect(response).toMatchObject({ status, body: { errorCode } });
  expect(await getBalanceCents(server, member)).toBe(10_000);
  expect(await listRowsOfType(server, member, 'card_purchase')).toEqual([]);
}

describe('over HTTP', () => {
  test('applies a signed event', async () => {
    const sharedMember = await createCardholder(sharedServer, { balanceCents: 10_000 });
    const { issuerCardRef } = sharedMember.card;

    expect(await postWebhook(WEBHOOK_NAME, { ...event, issuerCardRef })).toEqual({
      approved: true,
    });
    expect(await getBalanceCents(sharedServer, sharedMember)).toBe(8_000);
  });

  test('answers a refusal with its status and error code', async () => {
    const response = await sendWebhookRequest(WEBHOOK_NAME, { body: 'unsigned', headers: {} });

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ errorCode: 'unauthenticated' });
  });
});

test('answers a repeated webhook-id with the first response', async () => {
  const eventId = randomUUID();
  await receiveEvent({ authorizationId: 'a', amountCents: 12_000 }, eventId);

  const { body } = await receiveEvent({ authorizationId: 'b' }, eventId);

  expect(body).toEqual({ approved: false, declineReason: 'insufficient_funds' });
});

describe('refuses with status 401 and changes nothing', () => {
  test('an unsigned event', async () => {
    const request = {
      body: JSON.stringify(event),
      headers: { 'content-type': 'application/json' },
    };

    await expectRefusal(request, 401, 'unauthenticated');
  });

  test('a body that changed after it was signed', async () => {
    const { headers } = signWebhook(WEBHOOK_NAME, JSON.stringify(event));
    const body = JSON.stringify({ ...event, type: 'refund' });

    await expectRefusal({ headers, body }, 401, 'unauthenticated');
  });

  test('an event signed with the secret of another provider', async () => {
    const request = signWebhook('handleETransferEvent', JSON.stringify(event));

    await expectRefusal(request, 401, 'unauthenticated');
  });

  test.each(['v1', 'v1,', 'v1,AAAA'])('the malformed signature "%s"', async (signature) => {
    const { body, headers } = signWebhook(WEBHOOK_NAME, JSON.stringify(event));
    const request = { body, headers: { ...headers, 'webhook-signature': signature } };

    await expectRefusal(request, 401, 'unauthenticated');
  });

  test('a signature that is ten minutes old', async () => {
    const sentAt = subMinutes(new Date(), 10);
    const request = signWebhook(WEBHOOK_NAME, JSON.stringify(event), { sentAt });

    await expectRefusal(request, 401, 'unauthenticated');
  });
});

describe('refuses with status 400 and changes nothing', () => {
  test.each([
    ['an unknown type', { type: 'chargeback' }],
    ['an amount of zero', { amountCents: 0 }],
    ['a negative amount', { amountCents: -2_000 }],
    ['a fractional amount', { amountCents: 20.5 }],
    ['an amount as text', { amountCents: '2000' }],
    ['an unsafe integer', { amountCents: 2 ** 53 }],
    ['a missing merchant', { merchant: undefined }],
    ['a three-digit MCC', { merchant: { ...testMerchants.cafe, mcc: '581' } }],
    ['an oversized name', { merchant: { ...testMerchants.cafe, name: 'x'.repeat(100_000) } }],
  ])('%s', async (_description, fields) => {
    const request = signWebhook(WEBHOOK_NAME, JSON.stringify({ ...event, ...fields }));

    await expectRefusal(request, 400, 'invalid_request');
  });

  test('a body that is not JSON', async () => {
    const request = signWebhook(WEBHOOK_NAME, 'type=authorization');

    await expectRefusal(request, 400, 'invalid_request');
  });
});
