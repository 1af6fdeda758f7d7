import { clickButton } from '@/dev/browser/interactions';
import { disconnectNetwork } from '@/dev/browser/network';
import { configureFakeDevice } from '@/dev/browser/previewPage';
import { signIn } from '@/dev/browser/signIn';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async lock({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, { language, balanceCents: 5_000 });
    await configureFakeDevice(page, {
      biometrics: { enrolledKind: 'faceId', isOwnerRecognized: false },
    });
    await signIn(page, member);
    await page.getByRole('button', { name: t('common.notNow') }).waitFor();
    await page.getByText('Maya', { exact: true }).waitFor();
    await capture('security-offer');

    await page.evaluate('fakeDevice.biometrics.isOwnerRecognized = true');
    await clickButton(page, t('security.biometrics.turnOn'));
    await page.getByText(t('security.biometrics.turnedOn', { method: 'Face ID' })).waitFor();
    await page.goto('/welcome?code=7KQ4M-2XH9P');
    await page.getByText(t('security.lock.title', { name: 'Maya' })).waitFor();
    await capture('security-lock');

    await page.getByRole('button', { name: t('security.lock.usePassword') }).click();
    await page.locator('input:focus').waitFor();
    await capture('security-password');
    await page.keyboard.type('wrong password');
    await page.getByRole('button', { name: t('security.lock.unlock') }).click();
    await page.getByText(t('security.passwordPrompt.incorrect')).waitFor();
    await capture('security-password-refused');

    await disconnectNetwork(page);
    await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
    await page.getByText(t('settings.signOut.offline')).waitFor();
    await capture('security-sign-out-offline');
    await page.getByRole('button', { name: t('common.cancel') }).click();

    await page.evaluate('fakeDevice.biometrics.isOwnerRecognized = true');
    await page.getByRole('button', { name: 'Face ID' }).click();
    await page.getByText(t('signUp.signedIn.title')).waitFor();
    await capture('security-link-after-unlock');

    await page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
    await page.getByTestId('privacy-cover').waitFor();
    await capture('security-cover');
  },
};
