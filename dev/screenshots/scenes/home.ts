import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { employers } from '@/domain/employers/employer';
import { createInactiveCard } from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { recordShift } from '@/tests/fixtures/pay';
import {
  createWorkerAwaitingPayday,
  createWorkerWithOverduePay,
  createWorkerWithPayHistory,
  getPastTime,
} from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async main({ page, t, capture }) {
    await page.clock.setSystemTime(getPastTime(0, 21, 41));
    await signIn(page, await createWorkerWithPayHistory());
    const balanceLabel = page.getByText(t('home.balance.title'));
    await balanceLabel.waitFor();
    await capture('home');

    await balanceLabel.click();
    await capture('home-hidden');

    await balanceLabel.click();
    await disconnectNetwork(page);
    await page.getByText(t('home.offlineMessage')).waitFor();
    await capture('home-offline');
  },

  async newMember({ page, t, capture }) {
    const member = await createTestMember(sharedServer);
    await createInactiveCard(sharedServer, member);
    const releaseFirestore = await delayFirestore(page);
    await signIn(page, member);
    await capture('home-loading');

    await releaseFirestore();
    await page.getByText(t('home.activateCard.title')).waitFor();
    await capture('home-empty');

    const employerRef = sharedServer.database.getRef(employers, member.employerId);
    await employerRef.update({ earlyAccessPct: -1 });
    try {
      await page.getByText(t('common.loadFailedTitle')).waitFor();
    } finally {
      await employerRef.update({ earlyAccessPct: 50 });
    }
    await capture('home-error');
  },

  async incomingPay({ page, t, capture }) {
    await signIn(page, await createWorkerAwaitingPayday());
    await page.getByText(t('home.incomingPay.title')).waitFor();
    await capture('home-incoming-pay');

    await page.getByText(t('home.incomingPay.title')).click();
    await page.getByText(t('earnings.activity')).waitFor();
    await capture('earnings-incoming-pay');
  },

  async overduePay({ page, t, capture }) {
    const member = await createWorkerWithOverduePay();
    await recordShift(sharedServer, member);
    await signIn(page, member);
    await page.getByText(t('home.incomingPay.overdueTitle')).waitFor();
    await capture('home-overdue-pay');

    await page.getByText(t('home.incomingPay.overdueTitle')).click();
    await page.getByText(t('earnings.activity')).waitFor();
    await capture('earnings-overdue-pay');
  },

  async largeValues({ page, t, capture }) {
    const member = await createTestMember(sharedServer, {
      displayName: LONG_NAME,
      balanceCents: 12_345_678,
    });
    await recordShift(sharedServer, member, { grossCents: 24_691_356 });
    await signIn(page, member);
    await page.getByText(t('home.available')).waitFor();
    await capture('home-large');

    await page.getByRole('button', { name: t('home.getPay') }).click();
    await page.getByText(t('pay.amount.max')).click();
    await capture('pay-large');

    await page.getByRole('button', { name: t('common.continue') }).click();
    await page.getByRole('dialog').waitFor();
    await capture('pay-confirmation-large');

    await page.goto('/earnings');
    await page.getByText(t('earnings.totals.deposits')).waitFor();
    await capture('earnings-large');
  },
};
