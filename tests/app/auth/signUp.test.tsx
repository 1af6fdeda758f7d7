import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { members } from '@/domain/members/member';
import { useSignUpStore } from '@/stores/signUpStore';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestInvitation, signUpInvitedWorker } from '@/tests/fixtures/invitations';
import { createTestMember } from '@/tests/fixtures/members';
import { getWrongVerificationCode } from '@/tests/fixtures/messages';
import { endAgreement } from '@/tests/fixtures/pay';
import { getSharedServerAt, sharedServer } from '@/tests/fixtures/sharedServer';
import { openDeepLink } from './deepLinks';
import {
  enterInvitationCode,
  openCodeStep,
  openPasswordStep,
  submitFirstPassword,
} from './signUpSteps';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

describe('Welcome', () => {
  test('Paste takes the code from a whole invitation message', async () => {
    getStringAsync.mockResolvedValue('Open this link: sunup://welcome?code=7KQ4M-2XH9P');
    await renderApp();

    await pressControl('Paste');

    expect(await screen.findByDisplayValue('7KQ4M-2XH9P')).toBeOnTheScreen();
  });

  test('a link fills in the code on a cold start', async () => {
    await renderApp({ url: '/welcome?code=7kq4m2xh9p' });

    expect(await screen.findByDisplayValue('7KQ4M-2XH9P')).toBeOnTheScreen();
  });

  test('a link fills in the code on a warm start', async () => {
    await renderApp();
    await screen.findByText('Have an account?');

    await openDeepLink('sunup://welcome?code=7KQ4M-2XH9P');

    expect(await screen.findByDisplayValue('7KQ4M-2XH9P')).toBeOnTheScreen();
  });

  test('a signed-in member can sign out to use the invitation of a link', async () => {
    await renderApp({ member: await createTestMember(sharedServer), url: '/settings' });
    await screen.findByText('Maya Tremblay');

    await openDeepLink('sunup://welcome?code=7KQ4M-2XH9P');
    await pressControl('Sign out and continue');

    expect(await screen.findByDisplayValue('7KQ4M-2XH9P')).toBeOnTheScreen();
  });

  test('an expired invitation says to ask for a new one', async () => {
    const invitation = await createTestInvitation(getSharedServerAt(subDays(new Date(), 15)));
    await renderApp();

    await enterInvitationCode(invitation.invitationCode);

    expect(await screen.findByText(/has expired. Ask your employer/)).toBeOnTheScreen();
  });

  test('a used invitation says to sign in', async () => {
    const invitation = await createTestInvitation(sharedServer);
    await signUpInvitedWorker(sharedServer, invitation);
    await renderApp();

    await enterInvitationCode(invitation.invitationCode);

    expect(await screen.findByText(/already used. If that was you, sign in/)).toBeOnTheScreen();
  });

  test('an ended agreement says to ask the manager', async () => {
    const invitation = await createTestInvitation(sharedServer);
    await endAgreement(sharedServer, invitation.employer);
    await renderApp();

    await enterInvitationCode(invitation.invitationCode);

    expect(await screen.findByText(/Ask your manager/)).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  test('a wrong code says how many tries are left', async () => {
    await renderApp();
    const code = await openCodeStep(await createTestInvitation(sharedServer));

    await typeInField('6-digit code', getWrongVerificationCode(code));

    expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
  });

  test('asking for a new code restarts the countdown', async () => {
    const invitation = await createTestInvitation(sharedServer);
    await renderApp();
    await openCodeStep(invitation);
    const codeDelivery = { contact: invitation.contact, sentAtMs: Date.now() - 30_000 };
    act(() => void useSignUpStore.setState({ codeDelivery }));

    await pressControl('Send a new code');

    expect(await screen.findByText(/^Send a new code in 0:/)).toBeOnTheScreen();
  });

  test('a restart resumes at the code step', async () => {
    const app = await renderApp();
    const code = await openCodeStep(await createTestInvitation(sharedServer));

    await app.restart();
    await typeInField('6-digit code', code);

    expect(await screen.findByText('Create a password')).toBeOnTheScreen();
  });

  test('a launch from the same invitation link resumes at the saved step', async () => {
    const { invitationCode } = await createTestInvitation(sharedServer);
    const app = await renderApp();
    await enterInvitationCode(invitationCode);
    await screen.findByText('Confirm your email');

    await app.restart(`/welcome?code=${invitationCode}`);

    expect(await screen.findByText('Confirm your email')).toBeOnTheScreen();
  });

  test('tapping the invitation link again stays at the code step', async () => {
    const invitation = await createTestInvitation(sharedServer);
    await renderApp({ url: `/welcome?code=${invitation.invitationCode}` });
    const code = await openCodeStep(invitation);

    await openDeepLink(`sunup://welcome?code=${invitation.invitationCode}`);
    await typeInField('6-digit code', code);

    expect(await screen.findByText('Create a password')).toBeOnTheScreen();
  });

  test('a worker who gets no code can call support', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp();
    await openCodeStep(await createTestInvitation(sharedServer));

    await pressControl('Call us');

    expect(openUrl).toHaveBeenCalledWith('tel:+18005550199');
  });

  test('a worker who finishes later returns with the same invitation', async () => {
    const invitation = await createTestInvitation(sharedServer);
    await renderApp();
    await openPasswordStep(invitation);
    await pressControl('Close');
    await pressControl('Finish later');

    await enterInvitationCode(invitation.invitationCode);

    expect(await screen.findByText('Confirm your email')).toBeOnTheScreen();
  });

  test('later messages use the language in which the worker signed up', async () => {
    const invitation = await createTestInvitation(sharedServer, { language: 'fr' });
    await renderApp();
    await openPasswordStep(invitation);

    await submitFirstPassword();

    await waitFor(async () => {
      const member = await sharedServer.database.getDocument(members, invitation.memberId);
      expect(member.preferences.language).toBe('en');
    });
  });

  test('Back leads from a resumed step to Welcome', async () => {
    const { invitationCode } = await createTestInvitation(sharedServer);
    const app = await renderApp();
    await enterInvitationCode(invitationCode);
    await screen.findByText('Confirm your email');
    await app.restart();

    await pressControl('Back');

    expect(await screen.findByDisplayValue(invitationCode)).toBeOnTheScreen();
  });

  test('a restart at the password step reaches no other screen', async () => {
    const app = await renderApp();
    await openPasswordStep(await createTestInvitation(sharedServer));

    await app.restart('/settings');

    expect(await screen.findByText('Create a password')).toBeOnTheScreen();
  });

  test('a member document without a password leads to the password step', async () => {
    const member = await createTestMember(sharedServer);
    await sharedServer.database.getRef(members, member.id).update({ hasPassword: false });

    await renderApp({ member, url: '/settings' });

    expect(await screen.findByText('Create a password')).toBeOnTheScreen();
  });

  test('Activate card opens with Home beneath it', async () => {
    const app = await renderApp();
    await openPasswordStep(await createTestInvitation(sharedServer));
    await submitFirstPassword();
    await waitFor(() => expect(app.view.getPathname()).toBe('/card/activate'));

    await pressControl('Close');

    await waitFor(() => expect(app.view.getPathname()).toBe('/'));
  });
});
