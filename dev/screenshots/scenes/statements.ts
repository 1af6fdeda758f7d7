import { delayCallable, disconnectNetwork, failCallable } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { createTestEmployer, getToday } from '@/tests/fixtures/employers';
import { createTestMember } from '@/tests/fixtures/members';
import { recordShift, runPayday, sendDeposit, takeAdvance } from '@/tests/fixtures/pay';
import { createCardholder, preparePurchase, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { getServerMonthsAgo } from '@/tests/fixtures/statements';
import { creditWallet } from '@/tests/fixtures/wallets';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

/** Creates a member whose statement for last month fills two pages. */
async function createMemberWithHistory(language) {
  const employer = await createTestEmployer(sharedServer, {
    openPeriodStart: getToday(getServerMonthsAgo(1, 1)),
  });
  const member = await createCardholder(getServerMonthsAgo(3), {
    language,
    employer,
    balanceCents: 57_523,
  });
  for (const dayOfMonth of [1, 2, 5, 8, 12])
    await recordShift(getServerMonthsAgo(1, dayOfMonth), member);
  await takeAdvance(getServerMonthsAgo(1, 3), member, 15_000);
  await runPayday(getServerMonthsAgo(1, 19), employer);

  const merchants = Object.values(testMerchants).slice(0, 12);
  for (const [index, merchant] of merchants.entries()) {
    await creditWallet(getServerMonthsAgo(1, index * 2 + 1), member, 6_150 + index * 425);
    await preparePurchase(getServerMonthsAgo(1, index * 2 + 2), member.card, merchant).capture(
      1_203 + index * 611,
    );
  }
  await sendDeposit(getServerMonthsAgo(1, 26), member, { kind: 'bonus', amountCents: 15_000 });
  await sendDeposit(sharedServer, member);
  return member;
}

/** Prints the document that the preview opens in place of the share sheet. */
async function savePdf(page, t, name) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: t('statements.share') }).click();
  const documentPage = await popup;
  await documentPage.waitForLoadState();
  await documentPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  await documentPage.close();
}

export const scenes: Scenes = {
  async months({ page, t, language, capture }) {
    const shareButton = page.getByRole('button', { name: t('statements.share') });
    const previousButton = page.getByRole('button', { name: t('common.previousPeriod') });
    await signIn(page, await createMemberWithHistory(language));
    await page.goto('/statements');
    const currentMonthRow = page.getByRole('button', { name: t('statements.inProgress') });
    await currentMonthRow.waitFor();
    await capture('statements');

    const releaseCall = await delayCallable(page, 'getStatement');
    await currentMonthRow.click();
    await capture('statement-loading');
    await releaseCall();
    await shareButton.waitFor();
    await capture('statement-in-progress');

    await previousButton.click();
    await page.getByText(t('statements.closingBalance')).waitFor();
    await capture('statement');
    await savePdf(page, t, `statement.${language}`);
    await page.getByText(t('statements.income')).hover();
    await page.mouse.wheel(0, 520);
    await capture('statement-entries');

    await failCallable(page, 'getStatement', { errorCode: 'unavailable' });
    await previousButton.click();
    await page.getByText(t('common.loadFailedTitle')).waitFor();
    await capture('statement-error');
    await disconnectNetwork(page);
    await capture('statement-offline');
  },

  async extremes({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, {
      language,
      displayName: LONG_NAME,
      employer: await createTestEmployer(sharedServer, {
        name: 'Coopérative <b>hôtelière</b> & touristique du Bas-Saint-Laurent',
      }),
    });
    await signIn(page, member);
    await page.goto('/statements');
    const currentMonthRow = page.getByRole('button', { name: t('statements.inProgress') });
    await currentMonthRow.click();
    await page.getByText(t('statements.noEntries')).waitFor();
    await capture('statement-empty');

    await page.goBack();
    await creditWallet(sharedServer, member, 12_345_678);
    await currentMonthRow.click();
    await page.getByText(t('statements.share')).waitFor();
    await page.getByText(t('statements.noEntries')).waitFor({ state: 'hidden' });
    await capture('statement-extremes');
    await savePdf(page, t, `statement-extremes.${language}`);
  },
};
