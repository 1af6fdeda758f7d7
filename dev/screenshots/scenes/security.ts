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
    await page.getByText(t('security.biometrics.offerMessage')).waitFor();
    await capture('security-offer');

    await page.evaluate('fakeDevice.biometrics.isOwnerRecognized = true');
    await page.getByRole('button', { name: t('security.biometrics.turnOn'), exact: true }).click();
    await page.getByText(t('security.biometrics.turnedOn', { method: 'Face ID' })).waitFor();
    await page.reload();
    await page.getByText(t('security.lock.title', { name: 'Maya' })).waitFor();
    await capture('security-lock');

    const reconnect = await disconnectNetwork(page);
    await page.getByRole('button', { name: t('settings.signOut.action') }).click();
    await page.getByText(t('settings.signOut.offline')).waitFor();
    await capture('security-sign-out-offline');
    await page.getByRole('button', { name: t('common.cancel') }).click();
    await reconnect();

    const passwordField = page.getByLabel(t('auth.signIn.passwordLabel'), { exact: true });
    await page.getByRole('button', { name: t('security.lock.usePassword') }).click();
    await passwordField.fill('wrong password');
    await passwordField.press('Enter');
    await page.getByText(t('security.passwordPrompt.incorrect')).waitFor();
    await capture('security-password-refused');
    await passwordField.fill(member.password);
    await passwordField.press('Enter');
    await page.getByText(t('security.lock.description')).waitFor({ state: 'detached' });

    await page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
    await page.getByTestId('privacy-cover').waitFor();
    await capture('security-cover');
  },
};
