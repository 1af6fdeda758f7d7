import { clickButton } from '@/dev/browser/interactions';
import {
  delayCallable,
  delayFirestore,
  disconnectNetwork,
  failCallable,
} from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { LONG_NAME } from '../longName';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async tab({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, {
      contact: generatePhoneNumber(),
      language,
    });
    await configureFakeDevice(page, { biometrics: { enrolledKind: 'faceId' } });
    await signIn(page, member);
    await clickButton(page, t('security.biometrics.turnOn'));
    await page.getByText(t('security.biometrics.turnedOn', { method: 'Face ID' })).click();
    await page.getByRole('tab', { name: t('navigation.settings') }).click();
    await page.getByText(t('settings.pay.noLimit'), { exact: true }).waitFor();
    await capture('settings');

    await page.getByRole('button', { name: t('settings.closeAccount.title') }).hover();
    await capture('settings-end');
    for (const [setting, option] of [
      ['language', `languages.${language}`],
      ['appearance', 'appearances.system'],
    ]) {
      await page.getByRole('button', { name: t(`settings.app.${setting}`) }).click();
      await page.getByRole('radio', { name: t(`settings.app.${option}`) }).waitFor();
      await capture(`settings-${setting}`);
      await page.getByRole('radio', { name: t(`settings.app.${option}`) }).click();
    }

    await page.getByRole('button', { name: `${t('settings.profile.title')}, Maya` }).click();
    await page.getByLabel(t('settings.profile.name')).fill('Maya Tremblay-Roy');
    await capture('settings-profile');
    await clickButton(page, t('common.back'));
    await page.getByText(t('requests.discard.message')).waitFor();
    await capture('settings-profile-discard');
    await page.getByRole('button', { name: t('requests.discard.keepEditing') }).click();
    await page.getByRole('button', { name: t('common.save') }).click();
    await page.getByText(t('settings.profile.saved')).click();
    await clickButton(page, t('common.back'));

    await page.getByRole('button', { name: t('settings.password.title') }).click();
    await page.getByLabel(t('settings.password.current')).fill('wrong password');
    await page.getByLabel(t('auth.newPassword.label'), { exact: true }).fill('a new long password');
    await page.keyboard.press('Enter');
    await page.getByText(t('security.passwordPrompt.incorrect')).waitFor();
    await capture('settings-password-refused');
  },

  async closeAccount({ page, t, language, capture }) {
    await signIn(page, await createTestMember(sharedServer, { language }));
    await page.getByRole('tab', { name: t('navigation.settings') }).click();

    async function openConfirmation() {
      await page.getByRole('button', { name: t('settings.closeAccount.title') }).click();
      await page.getByRole('button', { name: t('settings.closeAccount.submit') }).click();
      await page.getByText(t('settings.closeAccount.confirmMessage')).waitFor();
    }
    const confirmButton = page.getByRole('button', { name: t('settings.closeAccount.confirm') });

    const stopFailing = await failCallable(page, 'closeAccount', {
      errorCode: 'account_not_empty',
      reason: 'unsettled_pay',
    });
    await openConfirmation();
    await capture('settings-close-confirm');
    await confirmButton.click();
    await page.getByRole('alert').waitFor();
    await capture('settings-close-refused');
    await stopFailing();
    await clickButton(page, t('common.back'));

    const releaseCall = await delayCallable(page, 'closeAccount');
    await openConfirmation();
    await confirmButton.click();
    await capture('settings-close-pending');
    await releaseCall();
    await page.getByText(t('auth.signedOut.accountClosed.title')).waitFor();
    await capture('settings-closed');
  },

  async states({ page, t, language, capture }) {
    const options = { language, displayName: LONG_NAME, balanceCents: 12_345_678 };
    const member = await createTestMember(sharedServer, options);
    const releaseFirestore = await delayFirestore(page);
    await signIn(page, member);
    await page.getByRole('tab', { name: t('navigation.settings') }).click();
    await page.getByText(t('settings.pay.statements')).waitFor();
    await capture('settings-loading');
    await releaseFirestore();

    await page.getByText(t('settings.pay.noLimit'), { exact: true }).waitFor();
    await disconnectNetwork(page);
    await capture('settings-offline');
    await page.getByRole('button', { name: `${t('settings.profile.title')}, Marie` }).click();
    await page.getByLabel(t('settings.profile.name')).waitFor();
    await capture('settings-profile-offline');
    await clickButton(page, t('common.back'));
    await page.getByRole('button', { name: t('settings.closeAccount.title') }).click();
    await page.getByText(t('settings.closeAccount.heading')).waitFor();
    await capture('settings-close-balance');
  },
};
