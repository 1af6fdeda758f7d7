import { approveDispute, declineDispute, disputePurchase } from '@/tests/fixtures/disputes';
import {
  createCardholder,
  createPostedPurchase,
  preparePurchase,
  sendCardEvent,
} from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

const otherMerchant = { id: 'other', name: 'Marché', mcc: '5411' };

let server, member;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 20_000 });
});

async function createDisputedPurchase(amountCents = 4_000, reason = 'unauthorized') {
  const purchase = await createPostedPurchase(server, member.card, amountCents);
  await disputePurchase(server, member, purchase, { reason });
  return purchase;
}

/** Sends a refund without an `authorizationId`, and returns the change in the balance. */
async function sendUnlinkedRefund(amountCents, fields) {
  const previousCents = await getBalanceCents(server, member);
  await sendCardEvent(server, member.card, { type: 'refund', amountCents, ...fields });
  return (await getBalanceCents(server, member)) - previousCents;
}

describe('when the only purchase at the merchant is disputed, an unlinked refund', () => {
  test.each([
    [4_000, 4_000, 0],
    [1_000, 1_000, 0],
    [4_000, 1_000, 3_000],
    [3_000, 4_000, 0],
    [3_000, 1_000, 2_000],
  ])(
    'of %i cents after a credit of %i pays %i',
    async (refundCents, creditCents, expectedCents) => {
      await approveDispute(server, await createDisputedPurchase(), creditCents);

      expect(await sendUnlinkedRefund(refundCents)).toBe(expectedCents);
    },
  );

  test('in two parts offsets the whole credit', async () => {
    await approveDispute(server, await createDisputedPurchase());

    await sendUnlinkedRefund(1_500);
    await sendUnlinkedRefund(2_500);

    expect(await getBalanceCents(server, member)).toBe(20_000);
  });

  test.each([
    [4_000, 0],
    [1_500, 2_500],
  ])('of %i cents leaves %i to credit for an open dispute', async (refundCents, creditedCents) => {
    const purchase = await createDisputedPurchase();

    await sendUnlinkedRefund(refundCents);

    expect(await approveDispute(server, purchase)).toEqual({ creditedCents });
  });

  test('from another merchant is paid in full', async () => {
    await approveDispute(server, await createDisputedPurchase());

    expect(await sendUnlinkedRefund(4_000, { merchant: otherMerchant })).toBe(4_000);
  });

  test('is not logged as ambiguous when the issuer repeats it', async () => {
    await approveDispute(server, await createDisputedPurchase());

    await sendUnlinkedRefund(3_000, { eventId: 'refund-1' });
    await sendUnlinkedRefund(3_000, { eventId: 'refund-1' });

    expect(server.logger.error).not.toHaveBeenCalled();
  });
});

describe('with a credit of 4,000 cents and a second purchase, an unlinked refund', () => {
  let purchase;

  beforeEach(async () => {
    purchase = await createDisputedPurchase();
    await approveDispute(server, purchase);
  });

  test.each([
    ['is smaller than the refund', 2_999, undefined],
    ['is at another merchant', 5_000, otherMerchant],
  ])('offsets the credit if that purchase %s', async (_description, purchaseCents, merchant) => {
    await createPostedPurchase(server, member.card, purchaseCents, merchant);

    expect(await sendUnlinkedRefund(3_000)).toBe(0);
  });

  test('offsets the credit if that purchase is already refunded', async () => {
    const secondPurchase = await createPostedPurchase(server, member.card, 5_000);
    await secondPurchase.refund(5_000);

    expect(await sendUnlinkedRefund(3_000)).toBe(0);
  });

  test('that fits two credits is paid with an alert', async () => {
    await approveDispute(server, await createDisputedPurchase(5_000));

    expect(await sendUnlinkedRefund(3_000)).toBe(3_000);
    expect(server.logger.error).toHaveBeenCalledTimes(1);
  });

  test('offsets a different credit than a concurrent refund', async () => {
    await approveDispute(server, await createDisputedPurchase());

    await Promise.all([sendUnlinkedRefund(4_000), sendUnlinkedRefund(4_000)]);

    expect(await getBalanceCents(server, member)).toBe(20_000);
  });

  test('is paid in full if it fits a purchase that is still on hold', async () => {
    await preparePurchase(server, member.card).authorize(5_000);

    expect(await sendUnlinkedRefund(3_000)).toBe(3_000);
  });

  test('is paid in full if it fits a purchase whose dispute was declined', async () => {
    await declineDispute(server, await createDisputedPurchase());

    expect(await sendUnlinkedRefund(3_000)).toBe(3_000);
  });

  test('that fits only that purchase is paid without an alert', async () => {
    await createPostedPurchase(server, member.card, 5_000);

    expect(await sendUnlinkedRefund(4_500)).toBe(4_500);
    expect(server.logger.error).not.toHaveBeenCalled();
  });

  test.each([
    ['fits both', 5_000, 3_000],
    ['equals that purchase and fits the disputed one', 3_000, 3_000],
    ['exceeds both', 1_000, 5_000],
  ])('that %s is paid with an alert', async (_description, purchaseCents, refundCents) => {
    await createPostedPurchase(server, member.card, purchaseCents);

    expect(await sendUnlinkedRefund(refundCents, { eventId: 'refund-1' })).toBe(refundCents);
    expect(server.logger.error.mock.calls).toEqual([
      [
        'Refund refund-1 cannot be matched with certainty',
        {
          memberId: member.id,
          amountCents: refundCents,
          disputeIds: [purchase.id],
          appliedDisputeId: null,
        },
      ],
    ]);
  });
});

describe('after an earlier purchase with an unlinked refund, a credited purchase', () => {
  async function createHistory(earlierPurchaseCents) {
    await createPostedPurchase(server, member.card, earlierPurchaseCents);
    await sendUnlinkedRefund(earlierPurchaseCents);
    await approveDispute(server, await createDisputedPurchase());
  }

  test('is offset by its full refund', async () => {
    await createHistory(4_000);

    expect(await sendUnlinkedRefund(4_000)).toBe(0);
  });

  test('causes an alert for each partial refund that fits both', async () => {
    await createHistory(2_000);

    await sendUnlinkedRefund(2_000);
    await sendUnlinkedRefund(2_000);

    expect(server.logger.error).toHaveBeenCalledTimes(2);
  });
});

describe('an unlinked refund that equals a credited duplicate and another purchase', () => {
  let duplicate;

  beforeEach(async () => {
    await createPostedPurchase(server, member.card, 4_000);
    duplicate = await createDisputedPurchase(4_000, 'duplicate');
    await approveDispute(server, duplicate);
  });

  test('offsets the credit', async () => {
    expect(await sendUnlinkedRefund(4_000)).toBe(0);
  });

  test('causes an alert that names the offset dispute', async () => {
    await createPostedPurchase(server, member.card, 4_000);

    await sendUnlinkedRefund(4_000, { eventId: 'refund-1' });

    expect(server.logger.error.mock.calls).toMatchObject([
      ['Refund refund-1 cannot be matched with certainty', { appliedDisputeId: duplicate.id }],
    ]);
  });
});
