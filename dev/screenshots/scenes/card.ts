import { clickButton } from '@/dev/browser/interactions';
import {
  delayCallable,
  delayFirestore,
  disconnectNetwork,
  failCallable,
} from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { cards } from '@/domain/card/card';
import { createInactiveCard } from '@/tests/fixtures/cards';
import { runWithInvalidDocument } from '@/tests/fixtures/invalidDocuments';
import { createTestMember } from '@/tests/fixtures/members';
import { createCardholder } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async lifecycle({ page, t, language, capture }) {
    const lockSwitch = page.getByRole('switch', { name: t('card.lock.title') });
    await configureFakeDevice(page, { walletProvisioning: { result: 'unavailable' } });
    await signIn(page, await createCardholder(sharedServer, { language }));
    await clickButton(page, t('card.title'));
    await lockSwitch.waitFor();
    await capture('card-active');

    await clickButton(page, t('card.mobileWallet.add'));
    await page.getByText(t('card.mobileWallet.manualTitle')).waitFor();
    await capture('card-wallet-steps');
    await clickButton(page, t('common.done'));

    const stopFailing = await failCallable(page, 'lockCard', { errorCode: 'card_state_invalid' });
    await lockSwitch.click();
    await page.getByText(t('errors.byCode.card_state_invalid')).waitFor();
    await capture('card-lock-refused');
    await stopFailing();

    const releaseCall = await delayCallable(page, 'lockCard');
    await lockSwitch.click();
    await capture('card-lock-pending');
    await releaseCall();
    await page.getByText(t('card.status.locked')).waitFor();
    await capture('card-locked');

    await clickButton(page, t('card.reportLost.title'));
    await page.getByRole('dialog').waitFor();
    await capture('card-report-lost');
    await clickButton(page, t('card.reportLost.confirm'));
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await page.getByText(t('card.reportLost.success')).waitFor({ state: 'hidden' });
    await page.getByText(t('card.pending.newCard'), { exact: true }).waitFor();
    await capture('card-lost');
  },

  async offline({ page, t, language, capture }) {
    await signIn(page, await createCardholder(sharedServer, { language }));
    await clickButton(page, t('card.title'));
    await page.getByRole('switch', { name: t('card.lock.title') }).waitFor();
    await disconnectNetwork(page);
    await page.getByText(t('connection.actionDisabled')).last().waitFor();
    await capture('card-offline');
  },

  async firstCard({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, { language, displayName: LONG_NAME });
    await signIn(page, member);
    const cardButton = page.getByRole('button', { name: t('card.title'), exact: true });
    await cardButton.waitFor();
    const releaseFirestore = await delayFirestore(page);
    await cardButton.click();
    await capture('card-loading');
    await releaseFirestore();

    await page.getByText(t('card.missing.title')).waitFor();
    await capture('card-none');
    await createInactiveCard(sharedServer, member);
    await page.getByText(t('card.status.inactive')).waitFor();
    await capture('card-inactive');

    await runWithInvalidDocument(cards, { memberId: member.id, status: 'active' }, async () => {
      await page.getByText(t('common.loadFailedTitle')).last().waitFor();
      await capture('card-error');
    });
  },
};
