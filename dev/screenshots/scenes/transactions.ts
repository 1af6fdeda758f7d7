import { clickButton, clickButtonContaining } from '@/dev/browser/interactions';
import { delayFirestore, disconnectNetwork } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { transactions } from '@/domain/transactions/transaction';
import { setCardLocked } from '@/tests/fixtures/cards';
import { endOffer } from '@/tests/fixtures/cashback';
import { createEstablishedCardholder, getServerDaysAgo } from '@/tests/fixtures/history';
import { runWithInvalidDocument } from '@/tests/fixtures/invalidDocuments';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestOffer } from '@/tests/fixtures/offers';
import { recordShift, runPayday, sendDeposit, takeAdvance } from '@/tests/fixtures/pay';
import {
  createCardholder,
  createPostedPurchase,
  preparePurchase,
  testMerchants,
} from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { sendToMember, submitETransfer } from '@/tests/fixtures/transfers';
import type { Scenes } from '../scene';

const LONG_MERCHANT_NAME = 'Coopérative alimentaire des Hautes-Laurentides et de l’Estrie';

async function createEverydayHistory(language) {
  const member = await createEstablishedCardholder({ language });
  const { card, employer } = member;
  const colleague = await createTestMember(sharedServer, {
    employer,
    displayName: 'Daniel Okafor',
  });
  const offer = await createTestOffer(getServerDaysAgo(10));

  await submitETransfer(getServerDaysAgo(3), member);
  await sendToMember(getServerDaysAgo(1), member, colleague, { note: 'Taxi' });
  await createPostedPurchase(getServerDaysAgo(1), card, 1_840, offer.merchant);
  await endOffer(offer);
  await createPostedPurchase(getServerDaysAgo(1), card, 375, testMerchants.transit);
  await setCardLocked(sharedServer, member, true);
  await preparePurchase(sharedServer, card, testMerchants.arcade).authorize(1_999);
  await setCardLocked(sharedServer, member, false);
  await preparePurchase(sharedServer, card, testMerchants.grocery).authorize(4_218);
  await sendDeposit(sharedServer, member, { amountCents: 6_450 });
  return member;
}

async function createUnusualHistory(language) {
  const member = await createCardholder(sharedServer, { language, balanceCents: 12_347_678 });
  const { card } = member;

  const hotelHold = preparePurchase(sharedServer, card, testMerchants.hotel);
  await hotelHold.authorize(30_000);
  await hotelHold.reverse(30_000);
  const longMerchant = { ...testMerchants.grocery, name: LONG_MERCHANT_NAME };
  const largePurchase = await createPostedPurchase(sharedServer, card, 12_345_678, longMerchant);
  const dinner = preparePurchase(sharedServer, card, testMerchants.restaurant);
  await dinner.authorize(2_000);
  await dinner.capture(2_400);
  await largePurchase.refund(2_500);
  await recordShift(sharedServer, member);
  await takeAdvance(sharedServer, member, 4_000);
  await runPayday(sharedServer, member.employer);
  return member;
}

async function captureDetails({ page, t, capture }, rowNameByScreenshot) {
  for (const [screenshotName, rowName] of Object.entries(rowNameByScreenshot)) {
    await clickButtonContaining(page, rowName);
    await page.getByText(t('transactions.fields.reference')).waitFor();
    await capture(`transaction-${screenshotName}`);
    await clickButton(page, t('common.back'));
  }
}

export const scenes: Scenes = {
  async list(context) {
    const { page, t, language, capture } = context;
    await signIn(page, await createEverydayHistory(language));
    await page.getByRole('tab', { name: t('navigation.transactions') }).click();
    await page.getByText('Priya Nair').waitFor();
    await capture('transactions');
    await captureDetails(context, {
      cashback: 'Café Boréal',
      hold: 'Northfield Market',
      declined: 'Pixel Arcade',
      etransfer: 'Priya Nair',
      transfer: 'Daniel O.',
    });

    await clickButtonContaining(page, t('transactions.filters.title'));
    await capture('transactions-filters');
    await clickButtonContaining(page, t('transactions.categories.dining'));
    await clickButtonContaining(page, t('transactions.filters.datePresets.custom'));
    await capture('transactions-filters-custom');
    await clickButtonContaining(page, t('transactions.filters.showResults'));
    await page.getByRole('button', { name: 'Café Boréal' }).waitFor();
    await capture('transactions-filtered');

    await page.getByRole('searchbox').fill('north');
    await page.getByRole('button', { name: 'Northfield Market' }).waitFor();
    await capture('transactions-search');
    await page.getByRole('searchbox').fill('zoo');
    await page.getByText(t('transactions.list.noMatchTitle')).waitFor();
    await capture('transactions-no-match');

    await clickButtonContaining(page, t('transactions.list.showAll'));
    await clickButtonContaining(page, 'City Transit');
    await clickButtonContaining(page, t('transactions.detail.changeCategory', { category: '' }));
    await capture('transaction-category');
    await disconnectNetwork(page);
    await page.goto('/transactions');
    await page.getByText('Pixel Arcade').waitFor();
    await capture('transactions-offline');
  },

  async unusual(context) {
    const { page, t, language, capture } = context;
    await signIn(page, await createUnusualHistory(language));
    await page.getByRole('tab', { name: t('navigation.transactions') }).click();
    await page.getByText('Lantern Noodle Bar').last().waitFor();
    await capture('transactions-unusual');
    await captureDetails(context, {
      wages: `${t('transactions.kinds.wages')},`,
      'early-pay': `${t('transactions.kinds.advance')},`,
      repayment: t('transactions.kinds.shortfall_repayment'),
      refund: `, ${t('transactions.kinds.refund')},`,
      shortfall: 'Lantern Noodle Bar',
      long: t('transactions.row.partlyRefunded'),
      released: 'Auberge des Trois Pins',
    });
  },

  async empty({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, { language });
    await signIn(page, member);
    const releaseFirestore = await delayFirestore(page);
    await page.getByRole('tab', { name: t('navigation.transactions') }).click();
    await capture('transactions-loading');
    await releaseFirestore();
    await page.getByRole('button', { name: t('transactions.list.emptyAction') }).waitFor();
    await capture('transactions-empty');
    await page.goto('/transactions/unknown');
    await page.getByText(t('transactions.detail.notFoundTitle')).waitFor();
    await capture('transaction-not-found');

    const invalidRow = { id: 'unknown', memberId: member.id, createdAt: new Date() };
    await runWithInvalidDocument(transactions, invalidRow, async () => {
      await page.getByText(t('common.loadFailedTitle')).last().waitFor();
      await capture('transaction-error');
      await page.goto('/transactions');
      await page.getByText(t('common.loadFailedTitle')).last().waitFor();
      await capture('transactions-error');
    });
  },
};
