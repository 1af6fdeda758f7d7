import { clickButtonContaining } from '@/dev/browser/interactions';
import {
  delayCallable,
  delayFirestore,
  disconnectNetwork,
  dropCallableResponse,
  failCallable,
} from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { formatCents } from '@/domain/money';
import {
  createTestWorker,
  endAgreement,
  offboardWorker,
  recordShift,
  setPreferences,
  submitMemberNetPay,
  takeAdvance,
} from '@/tests/fixtures/pay';
import {
  createWorkerWithCarryover,
  createWorkerWithPayHistory,
  createWorkerWithShortfall,
  createWorkerWithWages,
} from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async advance({ page, t, capture }) {
    const amountField = page.getByLabel(t('pay.amount.fieldLabel'), { exact: true });
    await signIn(page, await createWorkerWithPayHistory());
    await clickButtonContaining(page, t('home.getPay'));

    await amountField.fill('500');
    await amountField.blur();
    await capture('pay-over-limit');

    await amountField.fill('120');
    await capture('pay-typing');

    await amountField.blur();
    await capture('pay');

    await clickButtonContaining(page, t('pay.explanation.title'));
    await capture('pay-explanation');

    await clickButtonContaining(page, t('pay.explanation.dismiss'));
    await clickButtonContaining(page, t('common.continue'));
    await capture('pay-confirmation');

    const releaseCall = await delayCallable(page, 'createAdvance');
    await clickButtonContaining(page, t('pay.confirmation.submit', { amount: '' }));
    await capture('pay-pending');

    await releaseCall();
    await page.getByText(t('pay.receipt.inWallet')).waitFor();
    await capture('pay-receipt');
  },

  async refusal({ page, t, capture }) {
    await signIn(page, await createWorkerWithWages());
    await failCallable(page, 'createAdvance', { errorCode: 'pay_period_changed' });
    await clickButtonContaining(page, t('home.getPay'));
    await clickButtonContaining(page, t('common.continue'));
    await capture('pay-confirmation-first');

    await clickButtonContaining(page, t('pay.confirmation.submit', { amount: '' }));
    await page.getByText(t('errors.byCode.pay_period_changed')).waitFor();
    await capture('pay-refused');

    await clickButtonContaining(page, t('pay.confirmation.review'));
    await disconnectNetwork(page);
    await page.getByText(t('connection.actionDisabled')).waitFor();
    await capture('pay-offline');
  },

  async lostResponse({ page, t, capture }) {
    const member = await createWorkerWithWages();
    await submitMemberNetPay(sharedServer, member, 1_500);
    await signIn(page, member);
    await dropCallableResponse(page, 'createAdvance');
    await clickButtonContaining(page, t('home.getPay'));
    await clickButtonContaining(page, t('common.continue'));
    await capture('pay-confirmation-above-net-pay');

    await clickButtonContaining(page, t('pay.confirmation.submit', { amount: '' }));
    await page.getByText(t('pay.confirmation.leave')).waitFor();
    await capture('pay-unresolved');

    await clickButtonContaining(page, t('pay.confirmation.leave'));
    await capture('home-unresolved');
  },

  async shortfall({ page, t, capture }) {
    await signIn(page, await createWorkerWithShortfall());
    await clickButtonContaining(page, t('home.getPay'));
    await clickButtonContaining(page, t('common.continue'));
    await capture('pay-confirmation-shortfall');

    await clickButtonContaining(page, t('pay.confirmation.submitWithRepayment', { amount: '' }));
    await page.getByText(t('pay.receipt.newBalance')).waitFor();
    await capture('pay-receipt-shortfall');
  },

  async blockers({ page, t, language, capture }) {
    async function captureBlocker(blocker) {
      await page.getByRole('heading', { name: t(`pay.blockers.${blocker}.title`) }).waitFor();
      await capture(`pay-${blocker.replaceAll('_', '-')}`);
    }
    const member = await createTestWorker(sharedServer);
    const releaseFirestore = await delayFirestore(page);
    await signIn(page, member);
    await page.goto('/get-pay');
    await page.getByRole('heading', { name: t('pay.title') }).waitFor();
    await capture('pay-loading');

    await recordShift(sharedServer, member, { status: 'recorded' });
    await releaseFirestore();
    await page
      .getByText(t('pay.breakdown.unapproved', { amount: formatCents(20_000, language) }))
      .waitFor();
    await captureBlocker('no_approved_shifts');

    await recordShift(sharedServer, member, { grossCents: 800 });
    await captureBlocker('below_minimum');

    await recordShift(sharedServer, member);
    await takeAdvance(sharedServer, member, 10_400);
    await captureBlocker('limit_reached');

    await setPreferences(sharedServer, member, { personalLimitCents: 10_000 });
    await captureBlocker('personal_limit_reached');

    await endAgreement(sharedServer, member.employer);
    await captureBlocker('agreement_inactive');

    await offboardWorker(sharedServer, member);
    await captureBlocker('member_inactive');
  },

  async carryover({ page, t, capture }) {
    await signIn(page, await createWorkerWithCarryover());
    await clickButtonContaining(page, t('home.getPay'));
    await capture('pay-carried-over');

    await clickButtonContaining(page, t('pay.seeEarnings'));
    await clickButtonContaining(page, t('common.previousPeriod'));
    await page.getByText(t('earnings.activity')).scrollIntoViewIfNeeded();
    await capture('earnings-carryover');
  },
};
