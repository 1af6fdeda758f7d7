import { getMerchantCategoryId, merchantCategories } from '@/domain/transactions/merchantCategory';
import { transactions } from '@/domain/transactions/transaction';
import { createTestInvitation } from '@/tests/fixtures/invitations';
import { createTestOffer } from '@/tests/fixtures/offers';
import { createCardholder, preparePurchase, testMerchants } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { DatabaseTransaction } from '../database/DatabaseTransaction';

let server, member, purchase;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  purchase = preparePurchase(server, member.card);
});

test.each([
  ['capture', 9_000],
  ['reverse', 6_000],
  ['refund', 6_000],
])('applies a repeated %s event once', async (senderName, expectedBalanceCents) => {
  await purchase.authorize(5_000);

  await purchase[senderName](1_000, { eventId: 'event-1' });
  await purchase[senderName](1_000, { eventId: 'event-1' });

  expect(await getBalanceCents(server, member)).toBe(expectedBalanceCents);
});

test('authorizes a purchase at a partner in two read round trips', async () => {
  const { merchant } = await createTestOffer(server);
  const readSpy = jest.spyOn(DatabaseTransaction.prototype, 'read');

  await preparePurchase(server, member.card, merchant).authorize(2_000);

  expect(readSpy).toHaveBeenCalledTimes(2);
  readSpy.mockRestore();
});

test.each(['..', 'a/b', '__id__'])('accepts %s as an ID from the issuer', async (id) => {
  const fields = { eventId: id, authorizationId: id, merchant: { ...testMerchants.cafe, id } };

  expect(await purchase.authorize(500, fields)).toEqual({ approved: true });
});

describe('a reversal', () => {
  test('releases part of a hold', async () => {
    await purchase.authorize(5_000);

    await purchase.reverse(2_000);

    expect(await purchase.getRow()).toMatchObject({ status: 'pending', amountCents: -3_000 });
  });

  test('marks a fully released row as reversed', async () => {
    await purchase.authorize(5_000);

    await purchase.reverse(5_000);

    expect(await purchase.getRow()).toMatchObject({
      status: 'reversed',
      amountCents: -5_000,
      releaseReason: 'merchant_reversal',
    });
  });

  test('releases no more than the hold', async () => {
    await purchase.authorize(5_000);

    await purchase.reverse(8_000);

    expect(await getBalanceCents(server, member)).toBe(10_000);
  });

  test('reduces the hold of an authorization that arrives later', async () => {
    await purchase.reverse(2_000);

    await purchase.authorize(5_000);

    expect(await getBalanceCents(server, member)).toBe(7_000);
  });

  test('reduces the funds that a later authorization needs', async () => {
    await purchase.reverse(5_000);

    expect(await purchase.authorize(15_000)).toEqual({ approved: true });
  });

  test('does not change a captured amount', async () => {
    await purchase.authorize(5_000);
    await purchase.capture(3_000);

    await purchase.reverse(2_000);

    expect(await getBalanceCents(server, member)).toBe(7_000);
  });

  test('credits nothing for a declined authorization', async () => {
    await purchase.authorize(12_000);

    await purchase.reverse(12_000);

    expect(await getBalanceCents(server, member)).toBe(10_000);
  });

  test('releases nothing without an authorizationId', async () => {
    await purchase.authorize(5_000);

    await purchase.reverse(5_000, { authorizationId: undefined });

    expect(await getBalanceCents(server, member)).toBe(5_000);
  });
});

describe('a card without a wallet', () => {
  test('declines an authorization on an unknown card', async () => {
    expect(await purchase.authorize(500, { issuerCardRef: 'unknown' })).toEqual({
      approved: false,
      declineReason: 'card_unknown',
    });
  });

  test('refuses a capture on an unknown card', async () => {
    await expect(purchase.capture(500, { issuerCardRef: 'unknown' })).rejects.toMatchObject({
      errorCode: 'invalid_request',
    });
  });

  test('declines the card of a worker who has not signed up', async () => {
    const { card } = await createTestInvitation(server);

    expect(await purchase.authorize(500, { issuerCardRef: card.issuerCardRef })).toEqual({
      approved: false,
      declineReason: 'card_inactive',
    });
  });
});

describe('the category', () => {
  test('keeps the edit of the member through the capture', async () => {
    await purchase.authorize(2_000);
    await server.database.getRef(transactions, purchase.id).update({ category: 'groceries' });

    await purchase.capture(2_400);

    expect(await purchase.getRow()).toMatchObject({ category: 'groceries' });
  });

  test('follows the choice of the member for the merchant', async () => {
    const id = getMerchantCategoryId(member.id, testMerchants.cafe.id);
    await server.database
      .getRef(merchantCategories, id)
      .set({ id, memberId: member.id, category: 'bills' });

    await purchase.authorize(2_000);

    expect(await purchase.getRow()).toMatchObject({ category: 'bills' });
  });
});
