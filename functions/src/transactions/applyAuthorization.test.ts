import {
  createInactiveCard,
  reportCardLost,
  setCardLocked,
  submitActivationCode,
} from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { listNotificationEvents } from '@/tests/fixtures/pay';
import { createCardholder, preparePurchase, testMerchants } from '@/tests/fixtures/purchases';
import { createTestServer } from '@/tests/fixtures/testServer';
import { creditWallet, getBalanceCents } from '@/tests/fixtures/wallets';

let server, member, purchase;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 10_000 });
  purchase = preparePurchase(server, member.card);
});

test('approves the whole balance and holds it', async () => {
  expect(await purchase.authorize(10_000)).toEqual({ approved: true });
  expect(await getBalanceCents(server, member)).toBe(0);
});

test('shows a hold as a pending row', async () => {
  await purchase.authorize(2_000);

  expect(await purchase.getRow()).toMatchObject({
    type: 'card_purchase',
    status: 'pending',
    amountCents: -2_000,
    merchant: 'Café Boréal',
    searchName: 'cafe boreal',
    category: 'dining',
    cardLast4: member.card.last4,
    holdExpiresAt: new Date('2027-01-15T17:00:00Z'),
  });
});

test('shows MCC 6011 as an ATM row', async () => {
  const withdrawal = preparePurchase(server, member.card, testMerchants.atm);

  await withdrawal.authorize(6_000);

  expect(await withdrawal.getRow()).toMatchObject({ type: 'atm', category: 'cash' });
});

test('declines one cent above the balance', async () => {
  expect(await purchase.authorize(10_001)).toEqual({
    approved: false,
    declineReason: 'insufficient_funds',
  });
  expect(await getBalanceCents(server, member)).toBe(10_000);
});

test('shows a purchase on a locked card as a failed row', async () => {
  await setCardLocked(server, member, true);

  await purchase.authorize(1_999);

  expect(await purchase.getRow()).toMatchObject({
    status: 'failed',
    amountCents: -1_999,
    declineReason: 'card_locked',
  });
});

test('declines a lost card', async () => {
  await reportCardLost(server, member);

  expect(await purchase.authorize(500)).toEqual({ approved: false, declineReason: 'card_lost' });
});

test('declines a replaced card', async () => {
  const replacement = await reportCardLost(server, member);
  await submitActivationCode(server, member, replacement.activationCode);

  expect(await purchase.authorize(500)).toMatchObject({ declineReason: 'card_replaced' });
});

test('declines a card that has not been activated', async () => {
  const card = await createInactiveCard(server, await createTestMember(server));

  expect(await preparePurchase(server, card).authorize(500)).toMatchObject({
    declineReason: 'card_inactive',
  });
});

describe('repeated under a new event ID', () => {
  test('holds the amount once', async () => {
    await purchase.authorize(6_000);

    expect(await purchase.authorize(6_000)).toEqual({ approved: true });
    expect(await getBalanceCents(server, member)).toBe(4_000);
  });

  test('stays approved after the card is locked', async () => {
    await purchase.authorize(2_000);
    await setCardLocked(server, member, true);

    expect(await purchase.authorize(2_000)).toEqual({ approved: true });
  });

  test('stays declined after funds arrive', async () => {
    await purchase.authorize(12_000);
    await creditWallet(server, member, 5_000);

    expect(await purchase.authorize(12_000)).toMatchObject({ approved: false });
  });

  test('holds only the increase of a higher amount', async () => {
    await purchase.authorize(6_000);

    await purchase.authorize(9_000);

    expect(await getBalanceCents(server, member)).toBe(1_000);
  });

  test('does not reduce the hold for a lower amount', async () => {
    await purchase.authorize(9_000);

    await purchase.authorize(6_000);

    expect(await getBalanceCents(server, member)).toBe(1_000);
  });

  test('keeps the first hold when an increase is declined', async () => {
    await purchase.authorize(6_000);

    expect(await purchase.authorize(10_001)).toMatchObject({ approved: false });
    expect(await purchase.getRow()).toMatchObject({ status: 'pending', amountCents: -6_000 });
  });

  test('notifies the member of the purchase once', async () => {
    await purchase.authorize(2_000);
    await purchase.authorize(2_000);

    expect(await listNotificationEvents(server, member, 'purchase')).toEqual([
      { kind: 'purchase', transactionId: purchase.id, amountCents: 2_000, merchant: 'Café Boréal' },
    ]);
  });

  test('notifies the member of the decline once', async () => {
    await purchase.authorize(12_000);
    await purchase.authorize(12_000);

    expect(await listNotificationEvents(server, member, 'decline')).toMatchObject([
      { kind: 'decline', amountCents: 12_000, declineReason: 'insufficient_funds' },
    ]);
  });
});

describe('after a capture of $20', () => {
  beforeEach(() => purchase.capture(2_000));

  test('approves the captured amount on a locked card', async () => {
    await setCardLocked(server, member, true);

    expect(await purchase.authorize(2_000)).toEqual({ approved: true });
  });

  test('declines a higher amount on a locked card', async () => {
    await setCardLocked(server, member, true);

    expect(await purchase.authorize(2_001)).toMatchObject({ declineReason: 'card_locked' });
  });

  test('approves an increase that the balance covers, and holds nothing', async () => {
    expect(await purchase.authorize(10_000)).toEqual({ approved: true });
    expect(await getBalanceCents(server, member)).toBe(8_000);
  });

  test('declines an uncaptured total above the balance, also in small increases', async () => {
    await purchase.authorize(10_000);

    expect(await purchase.authorize(10_001)).toMatchObject({ declineReason: 'insufficient_funds' });
  });

  test('does not notify the member that the posted purchase was declined', async () => {
    await purchase.authorize(10_001);

    expect(await listNotificationEvents(server, member, 'decline')).toEqual([]);
  });
});
