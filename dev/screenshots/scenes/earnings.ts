import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { createTestWorker } from '@/tests/fixtures/pay';
import { createWorkerWithPayHistory, createWorkerWithWages } from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async periods({ page, t, capture }) {
    await signIn(page, await createWorkerWithPayHistory());
    await page.getByRole('tab', { name: t('navigation.earnings') }).click();
    await page.getByText(t('earnings.shift.unapproved')).first().waitFor();
    await capture('earnings');

    await page.getByText(t('earnings.breakdown.notes.deposits')).scrollIntoViewIfNeeded();
    await capture('earnings-next-payday');

    await page.getByRole('button', { name: t('common.previousPeriod') }).click();
    await page.getByText(t('earnings.activity')).waitFor();
    await capture('earnings-paid');

    await page.getByText(t('earnings.shift.voided')).scrollIntoViewIfNeeded();
    await capture('earnings-corrections');

    await page
      .getByRole('button', { name: t('transactions.kinds.advance') })
      .last()
      .click();
    await page.getByText(t('pay.receipt.balanceAfter')).waitFor();
    await capture('pay-receipt-deducted');
  },

  async empty({ page, t, capture }) {
    await signIn(page, await createTestWorker(sharedServer));
    await page.getByText(t('home.available')).waitFor();
    const releaseFirestore = await delayFirestore(page);
    await page.getByRole('tab', { name: t('navigation.earnings') }).click();
    await capture('earnings-loading');

    await releaseFirestore();
    await page.getByText(t('earnings.empty.currentTitle')).waitFor();
    await capture('earnings-empty');
  },

  async offline({ page, t, capture }) {
    await signIn(page, await createWorkerWithWages({ advancedCents: 4_000 }));
    await page.getByText(t('home.available')).waitFor();
    await disconnectNetwork(page);
    await page.getByRole('tab', { name: t('navigation.earnings') }).click();
    await page.getByText(t('earnings.breakdown.lines.wages')).waitFor();
    await capture('earnings-offline');
  },
};
