import { clickButton, scanCode } from '@/dev/browser/interactions';
import { delayCallable, failCallable } from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { members } from '@/domain/members/member';
import { issueCard } from '@/tests/fixtures/cards';
import { approveDispute, declineDispute, disputePurchase } from '@/tests/fixtures/disputes';
import { createCardholder, createPostedPurchase, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async report({ page, t, language, capture }) {
    const member = await createCardholder(sharedServer, { language });
    const { arcade } = testMerchants;
    const purchase = await createPostedPurchase(sharedServer, member.card, 5_999, arcade);
    const submitButton = page.getByRole('button', { name: t('disputes.form.submit') });
    await signIn(page, member);
    await page.getByRole('button', { name: arcade.name }).click();
    await page.getByRole('button', { name: t('disputes.title') }).click();
    await submitButton.click();
    await capture('dispute-invalid');

    await page.getByRole('radio', { name: t('disputes.reasons.unauthorized') }).click();
    await page.getByLabel(t('disputes.form.detailsLabel')).fill('I was at work at that time.');
    await capture('dispute-form');
    const stopFailing = await failCallable(page, 'openDispute', {
      errorCode: 'dispute_not_allowed',
    });
    await submitButton.click();
    await page.getByText(t('errors.byCode.dispute_not_allowed')).waitFor();
    await capture('dispute-refused');
    await stopFailing();

    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: t('requests.discard.confirm') }).click();
    await page.getByRole('button', { name: t('disputes.title') }).click();
    await page.getByRole('radio', { name: t('disputes.reasons.unauthorized') }).click();
    await page.getByLabel(t('disputes.form.detailsLabel')).fill('I was at work at that time.');
    const releaseCall = await delayCallable(page, 'openDispute');
    await submitButton.click();
    await capture('dispute-pending');
    await releaseCall();
    await page.getByText(t('disputes.lockOffer')).waitFor();
    await capture('dispute-sent');

    await page.getByRole('button', { name: t('common.done') }).click();
    await page.getByText('I was at work at that time.').waitFor();
    await capture('dispute-open');
    await approveDispute(sharedServer, purchase);
    await page.getByRole('button', { name: t('transactions.kinds.dispute_credit') }).waitFor();
    await capture('dispute-approved');
  },

  async stolenCard({ page, t, language, capture }) {
    const member = await createCardholder(sharedServer, { language });
    const { arcade } = testMerchants;
    const purchase = await createPostedPurchase(sharedServer, member.card, 5_999, arcade);
    await configureFakeDevice(page, { qrScanner: { permission: 'granted' } });
    await signIn(page, member);
    await page.getByRole('button', { name: arcade.name }).click();
    await capture('stolen-card-purchase');
    await clickButton(page, t('disputes.title'));
    await page.getByRole('radio', { name: t('disputes.reasons.unauthorized') }).click();
    await page.getByLabel(t('disputes.form.detailsLabel')).fill('My card was stolen on the bus.');
    await clickButton(page, t('disputes.form.submit'));

    await page.getByRole('switch', { name: t('card.lock.title') }).click();
    await page.getByText(t('disputes.cardLocked')).waitFor();
    await capture('stolen-card-locked');
    await clickButton(page, t('card.reportLost.title'));
    await capture('stolen-card-confirmation');
    await clickButton(page, t('card.reportLost.confirm'));
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await capture('stolen-card-blocked');

    await clickButton(page, t('common.done'));
    await clickButton(page, t('common.back'));
    await approveDispute(sharedServer, purchase);
    await page.getByRole('button', { name: t('transactions.kinds.dispute_credit') }).waitFor();
    await capture('stolen-card-credited');

    const { pendingCardId } = await sharedServer.database.getDocument(members, member.id);
    const { activationCode } = await issueCard(sharedServer, member, pendingCardId);
    await clickButton(page, t('home.activateCard.action'));
    await page.getByRole('button', { name: t('activation.scanner.torchOn') }).waitFor();
    await capture('stolen-card-scanner');
    await scanCode(page, activationCode);
    await page.getByText(t('activation.success.title')).waitFor();
    await capture('stolen-card-replaced');
  },

  async declined({ page, t, language, capture }) {
    const member = await createCardholder(sharedServer, { language });
    const purchase = await createPostedPurchase(sharedServer, member.card, 1_840);
    await disputePurchase(sharedServer, member, purchase);
    await declineDispute(sharedServer, purchase);
    await signIn(page, member);
    await page.goto(`/transactions/${purchase.id}/dispute`);
    await page.getByText(t('disputes.unavailable.reportedTitle')).waitFor();
    await capture('dispute-unavailable');
    await page.getByRole('button', { name: t('disputes.unavailable.action') }).click();
    await page.getByText('The purchase was made with your PIN.').waitFor();
    await capture('dispute-declined');
  },
};
