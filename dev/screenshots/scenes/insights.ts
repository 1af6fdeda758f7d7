import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { budgets } from '@/domain/transactions/budget';
import { createBudget } from '@/tests/fixtures/budgets';
import {
  createEstablishedCardholder,
  createPostedPurchases,
  getServerDaysAgo,
} from '@/tests/fixtures/history';
import { runWithInvalidDocument } from '@/tests/fixtures/invalidDocuments';
import { createPostedPurchase, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { submitETransfer } from '@/tests/fixtures/transfers';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async week({ page, t, language, capture }) {
    const member = await createEstablishedCardholder({ language });
    await createPostedPurchase(getServerDaysAgo(7), member.card, 26_975, testMerchants.grocery);
    await createPostedPurchases(sharedServer, member.card, [
      [testMerchants.grocery, 9_600],
      [testMerchants.bakery, 1_640],
      [testMerchants.restaurant, 6_190],
      [testMerchants.clothing, 3_800],
      [testMerchants.transit, 2_625],
    ]);
    await submitETransfer(sharedServer, member);
    await createBudget(sharedServer, member, 'groceries', 15_000);
    await createBudget(sharedServer, member, 'dining', 5_000);
    await createBudget(sharedServer, member, 'transport', 3_000);
    const chart = page.getByRole('img', { name: t('transactions.categories.groceries') });
    await signIn(page, member);
    await page.getByRole('button', { name: t('insights.title') }).click();
    await chart.waitFor();
    await capture('insights');

    await chart.click({ position: { x: 205, y: 108 } });
    await page.getByRole('button', { name: t('insights.budget.edit') }).waitFor();
    await capture('insights-category');
    await page.getByRole('button', { name: t('insights.budget.edit') }).click();
    await capture('insights-budget-edit');
    await page.getByRole('button', { name: t('insights.budget.remove') }).click();
    await page.getByText(t('insights.budget.removed')).click();
    await page.goBack();
    await page.getByText(t('insights.budget.add')).scrollIntoViewIfNeeded();
    await capture('insights-transfers');

    await page.getByRole('button', { name: t('common.previousPeriod') }).click();
    await chart.waitFor();
    await capture('insights-one-category');
    await disconnectNetwork(page);
    await capture('insights-offline');
  },

  async extremes({ page, t, language, capture }) {
    const member = await createEstablishedCardholder({ language, balanceCents: 20_000_000 });
    await signIn(page, member);
    const releaseFirestore = await delayFirestore(page);
    await page.goto('/insights');
    await page.getByRole('tab', { name: t('insights.units.month') }).click();
    await capture('insights-loading');
    await releaseFirestore();
    await page.getByText(t('insights.emptyMessage')).waitFor();
    await capture('insights-empty');

    await createPostedPurchases(sharedServer, member.card, [
      [testMerchants.hotel, 5_000_000],
      [testMerchants.utility, 3_000_000],
      [testMerchants.grocery, 2_000_000],
      [testMerchants.clothing, 1_200_000],
      [testMerchants.cafe, 900_000],
      [testMerchants.pharmacy, 200_000],
      [testMerchants.atm, 40_000],
      [testMerchants.cinema, 5_000],
      [testMerchants.transit, 677],
      [{ id: 'test-other', name: 'Main Street Services', mcc: '0001' }, 1],
    ]);
    await page.getByRole('img', { name: t('transactions.categories.other') }).waitFor();
    await capture('insights-ten-categories');

    await page.getByRole('button', { name: t('insights.budget.add') }).click();
    await page.getByRole('button', { name: t('insights.budget.save') }).click();
    await capture('insights-budget-invalid');

    await runWithInvalidDocument(budgets, { memberId: member.id, period: 'month' }, async () => {
      await page.getByText(t('common.loadFailedTitle')).last().waitFor();
      await capture('insights-error');
    });
  },
};
