import { randomUUID } from 'node:crypto';
import { declineDispute, disputePurchase } from '@/tests/fixtures/disputes';
import { createCardholder, preparePurchase, sendCardEvent } from '@/tests/fixtures/purchases';
import { supportAgent } from '@/tests/fixtures/support';
import { createTestServer } from '@/tests/fixtures/testServer';
import { listOpenDisputes } from './listOpenDisputes';

let server, member;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server);
});

async function createDisputedPurchase(amountCents) {
  const purchase = preparePurchase(server, member.card);
  await purchase.capture(amountCents);
  await disputePurchase(server, member, purchase);
  return purchase;
}

function listPage(cursor) {
  return listOpenDisputes(server, supportAgent, { cursor });
}

test('lists the oldest dispute first', async () => {
  await createDisputedPurchase(300);
  server.clock.advanceBy({ hours: 1 });
  await createDisputedPurchase(100);

  expect(await listPage()).toMatchObject({
    disputes: [
      { memberName: 'Maya Tremblay', amountCents: 300, createdAt: '2027-01-08T17:00:00.000Z' },
      { amountCents: 100 },
    ],
  });
});

test('omits a resolved dispute', async () => {
  await declineDispute(server, await createDisputedPurchase(300));

  expect(await listPage()).toEqual({ disputes: [], nextCursor: null });
});

test('reports what a refund has left of the disputed amount', async () => {
  const purchase = await createDisputedPurchase(4_000);
  await purchase.refund(1_500);

  expect(await listPage()).toMatchObject({ disputes: [{ unrefundedCents: 2_500 }] });
});

describe('unlinkedRefundCents', () => {
  const sendUnlinkedRefund = (fields) =>
    sendCardEvent(server, member.card, { type: 'refund', amountCents: 1_500, ...fields });

  test('counts an unlinked refund between the purchase and its dispute', async () => {
    const purchase = preparePurchase(server, member.card);
    await purchase.capture(4_000);
    await sendUnlinkedRefund();
    server.clock.advanceBy({ hours: 1 });
    await disputePurchase(server, member, purchase);

    expect(await listPage()).toMatchObject({ disputes: [{ unlinkedRefundCents: 1_500 }] });
  });

  test('omits a refund from before the purchase', async () => {
    await sendUnlinkedRefund();
    server.clock.advanceBy({ hours: 1 });
    await createDisputedPurchase(4_000);

    expect(await listPage()).toMatchObject({ disputes: [{ unlinkedRefundCents: 0 }] });
  });

  test('omits a refund from another merchant', async () => {
    await createDisputedPurchase(4_000);
    await sendUnlinkedRefund({ merchant: { id: 'other', name: 'Marché', mcc: '5411' } });

    expect(await listPage()).toMatchObject({ disputes: [{ unlinkedRefundCents: 0 }] });
  });

  test('omits a linked refund', async () => {
    const purchase = await createDisputedPurchase(4_000);
    await purchase.refund(1_500);

    expect(await listPage()).toMatchObject({ disputes: [{ unlinkedRefundCents: 0 }] });
  });
});

test('continues after 50 disputes from the cursor', async () => {
  for (let index = 0; index < 51; index += 1) await createDisputedPurchase(100);

  const firstPage = await listPage();
  const secondPage = await listPage(firstPage.nextCursor);

  expect([firstPage.disputes.length, secondPage.disputes.length]).toEqual([50, 1]);
  expect(firstPage.disputes).not.toContainEqual(secondPage.disputes[0]);
});

test('refuses an unknown cursor', async () => {
  await expect(listPage(randomUUID())).rejects.toMatchObject({ errorCode: 'dispute_not_found' });
});
