import { delayCallable, disconnectNetwork, failCallable } from '@/dev/browser/network';
import { signIn } from '@/dev/browser/signIn';
import { members } from '@/domain/members/member';
import { createTestInvitation } from '@/tests/fixtures/invitations';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async signUp({ page, t, language, capture }) {
    const contact = generatePhoneNumber();
    const { invitationCode } = await createTestInvitation(sharedServer, { contact, language });
    await page.goto(`/welcome?code=${invitationCode}`);
    await page.getByLabel(t('signUp.welcome.codeLabel')).waitFor();
    await capture('auth-welcome');

    const stopFailing = await failCallable(page, 'validateInvitation', {
      errorCode: 'invitation_expired',
    });
    await page.getByRole('button', { name: t('common.continue') }).click();
    await page.getByRole('alert').waitFor();
    await capture('auth-welcome-expired');
    await stopFailing();
    const reconnect = await disconnectNetwork(page);
    await capture('auth-welcome-offline');
    await reconnect();

    await page.getByRole('button', { name: t('common.continue') }).click();
    await page.getByLabel(t('signUp.contact.phone.label')).fill(contact.slice(2));
    await capture('auth-contact');

    await page.getByRole('button', { name: t('signUp.contact.submit') }).click();
    await page.getByLabel(t('auth.code.label')).fill('482');
    await capture('auth-code');
    await page.keyboard.type('913');
    await page.getByRole('alert').waitFor();
    await capture('auth-code-refused');

    const releaseCall = await delayCallable(page, 'verifySignUpCode');
    await page.keyboard.type(await waitForVerificationCode(sharedServer, contact));
    await capture('auth-code-pending');
    await releaseCall();

    await page.getByLabel(t('auth.newPassword.label')).fill('correct horse battery');
    await capture('auth-password');
    await page.getByRole('button', { name: t('common.close') }).click();
    await page.getByText(t('signUp.password.leaveMessage')).waitFor();
    await capture('auth-password-leave');
  },

  async signIn({ page, t, capture }) {
    const { contact } = await createTestMember(sharedServer);
    await page.goto('/unknown');
    await page.getByText(t('navigation.notFoundTitle')).waitFor();
    await capture('auth-not-found');
    await page.getByRole('button', { name: t('navigation.notFoundAction') }).click();
    await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
    await page.getByText(t('auth.signIn.title')).waitFor();
    await capture('auth-sign-in');

    await page.getByLabel(t('auth.signIn.contactLabel')).fill(contact);
    await page.getByLabel(t('auth.signIn.passwordLabel'), { exact: true }).fill('wrong password');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
    await capture('auth-sign-in-refused');
    const reconnect = await disconnectNetwork(page);
    await capture('auth-sign-in-offline');
    await reconnect();

    await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
    await page.getByText(t('auth.passwordReset.title')).waitFor();
    await capture('auth-reset');
    await page.getByRole('button', { name: t('signUp.contact.submit') }).click();
    await page.getByLabel(t('auth.code.label')).waitFor();
    await capture('auth-reset-code');
    await page.getByRole('button', { name: t('auth.newPassword.save') }).click();
    await page.getByText(t('auth.code.incomplete')).waitFor();
    await capture('auth-reset-invalid');
  },

  async revoked({ page, t, language, capture }) {
    const member = await createTestMember(sharedServer, {
      contact: generatePhoneNumber(),
      language,
    });
    await signIn(page, member);
    await page.getByText('Maya', { exact: true }).waitFor();
    await sharedServer.database
      .getRef(members, member.id)
      .update({ sessionsRevokedAt: new Date(Date.now() + 1_000) });
    await page.getByText(t('auth.signedOut.passwordChanged.title')).waitFor();
    await capture('auth-revoked');
  },
};
