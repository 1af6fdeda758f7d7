import { members } from '@/domain/members/member';
import { disputePurchase } from '@/tests/fixtures/disputes';
import { createTestInvitation, signUpInvitedWorker } from '@/tests/fixtures/invitations';
import { createTestOffer } from '@/tests/fixtures/offers';
import { recordShift, runPayday, submitMemberNetPay, takeAdvance } from '@/tests/fixtures/pay';
import {
  createCardholder,
  createPostedPurchase,
  preparePurchase,
} from '@/tests/fixtures/purchases';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import { creditWallet, getBalanceCents } from '@/tests/fixtures/wallets';
import { closeAccount } from './closeAccount';
import { setPassword } from './setPassword';

let server;
let member;

beforeEach(async () => {
  server = createTestServer();
  member = await createCardholder(server, { balanceCents: 0 });
});

/** Credits $20 and spends it, which leaves a posted purchase and a zero balance. */
async function spendNewDeposit(merchant) {
  await creditWallet(server, member, 2_000);
  return createPostedPurchase(server, member.card, 2_000, merchant);
}

describe('an empty account', () => {
  test('closes once its wages are settled and spent', async () => {
    await recordShift(server, member, { grossCents: 20_000 });
    await runPayday(server, member.employer);
    await createPostedPurchase(server, member.card, 20_000);

    await closeAccount(server, member.caller);

    expect(await server.database.getDocument(members, member.id)).toMatchObject({
      status: 'closed',
    });
  });

  test('declines later purchases', async () => {
    await closeAccount(server, member.caller);

    expect(await preparePurchase(server, member.card).authorize(500)).toEqual({
      approved: false,
      declineReason: 'card_locked',
    });
  });

  test('is credited a later refund', async () => {
    const purchase = await spendNewDeposit();
    await closeAccount(server, member.caller);

    await purchase.refund(2_000);

    expect(await getBalanceCents(server, member)).toBe(2_000);
  });

  test('loses its Auth user', async () => {
    await closeAccount(server, member.caller);

    await deliverOutbox(server);

    await expect(server.auth.getUser(member.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('frees its contact for a new account', async () => {
    await closeAccount(server, member.caller);
    await deliverOutbox(server);

    const invitation = await createTestInvitation(server, { contact: member.contact });

    expect(await signUpInvitedWorker(server, invitation)).toMatchObject({ status: 'active' });
  });

  test('accepts a repeated request', async () => {
    await closeAccount(server, member.caller);

    expect(await closeAccount(server, member.caller)).toEqual({});
  });

  test('cannot be closed by a revoked session', async () => {
    server.clock.advanceBy({ minutes: 1 });
    await setPassword(server, member.caller, { password: 'a brand new password' });

    await expect(closeAccount(server, member.caller)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  });
});

describe('account_not_empty', () => {
  function expectRefusal(reason) {
    return expect(closeAccount(server, member.caller)).rejects.toMatchObject({
      errorCode: 'account_not_empty',
      details: { reason },
    });
  }

  /** Leaves a zero balance and a $50 advance that the wages of its period do not cover. */
  async function spendUncoveredAdvance() {
    await recordShift(server, member);
    await takeAdvance(server, member, 5_000);
    await createPostedPurchase(server, member.card, 5_000);
    await submitMemberNetPay(server, member, 0);
  }

  test('for a balance of one cent', async () => {
    await creditWallet(server, member, 1);

    await expectRefusal('balance');
  });

  test('for a shortfall', async () => {
    await preparePurchase(server, member.card).capture(500);

    await expectRefusal('shortfall');
  });

  test('for a hold', async () => {
    await creditWallet(server, member, 2_000);
    await preparePurchase(server, member.card).authorize(2_000);

    await expectRefusal('pending_transactions');
  });

  test.each(['approved', 'recorded'])('for a shift that is %s', async (status) => {
    await recordShift(server, member, { status });

    await expectRefusal('unsettled_pay');
  });

  test('for an advance that is not deducted', async () => {
    await spendUncoveredAdvance();

    await expectRefusal('unsettled_pay');
  });

  test('for an advance that carried over', async () => {
    await spendUncoveredAdvance();
    await runPayday(server, member.employer);

    await expectRefusal('unsettled_pay');
  });

  test('for an open dispute', async () => {
    await disputePurchase(server, member, await spendNewDeposit());

    await expectRefusal('open_dispute');
  });

  test('for cash back that has not posted', async () => {
    const { merchant } = await createTestOffer(server);
    await spendNewDeposit(merchant);

    await expectRefusal('pending_cashback');
  });
});
