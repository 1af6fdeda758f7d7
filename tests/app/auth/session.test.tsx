import { screen, waitFor } from '@testing-library/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import { members } from '@/domain/members/member';
import { pressControl, submitSignInForm, typeInField } from '@/tests/app/support/interactions';
import { readDeviceStorage, renderApp } from '@/tests/app/support/renderApp';
import { createTestMember, generateEmail, generatePhoneNumber } from '@/tests/fixtures/members';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { creditWallet } from '@/tests/fixtures/wallets';
import { openDeepLink } from './deepLinks';
import { confirmSignOut } from './signOut';

test('a wrong password is refused', async () => {
  const { contact } = await createTestMember(sharedServer);
  await renderApp({ url: '/sign-in' });

  await submitSignInForm({ contact, password: 'wrong password' });

  expect(await screen.findByText('That number, email or password isn’t right.')).toBeOnTheScreen();
});

test('sign-in is disabled without a network', async () => {
  const app = await renderApp({ url: '/sign-in' });

  app.goOffline();

  expect(await screen.findByText('You’re offline. Reconnect to continue.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test.each([
  ['a phone', generatePhoneNumber],
  ['an email', generateEmail],
])('%s member who resets a forgotten password is signed in', async (_kind, generateContact) => {
  const contact = generateContact();
  await createTestMember(sharedServer, { contact, balanceCents: 5_000 });
  await renderApp({ url: '/sign-in' });
  await typeInField('Mobile number or email', contact);

  await pressControl('Forgot your password?');
  await pressControl('Send code');
  await typeInField('6-digit code', await waitForVerificationCode(sharedServer, contact));
  await typeInField('New password', 'a new long password');
  await pressControl('Save new password');

  expect(await screen.findByText('$50.00')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  const app = await renderApp({ url: '/sign-in' });
  await submitSignInForm(member);
  await screen.findByText('$50.00');

  await app.restart();
  await creditWallet(sharedServer, member, 3_500);

  expect(await screen.findByText('$85.00')).toBeOnTheScreen();
});

test('a revoked session returns to Sign in with its reason', async () => {
  const member = await createTestMember(sharedServer);
  await renderApp({ member, url: '/settings' });
  await screen.findByText('Maya Tremblay');

  const sessionsRevokedAt = addSeconds(new Date(), 1);
  await sharedServer.database.getRef(members, member.id).update({ sessionsRevokedAt });

  expect(await screen.findByText('Your password was changed')).toBeOnTheScreen();
});

test('a launch after a sign-out opens Sign in', async () => {
  const app = await renderApp({ member: await createTestMember(sharedServer), url: '/settings' });
  await confirmSignOut();

  await app.restart();

  expect(await screen.findByText('Sign in to see your pay.')).toBeOnTheScreen();
});

test('an unknown link leads back to the open app, not to a second copy of it', async () => {
  await renderApp({ member: await createTestMember(sharedServer, { balanceCents: 5_000 }) });
  await screen.findByText('$50.00');
  await openDeepLink('sunup://unknown');

  await pressControl('Go to Home');

  await screen.findByText('$50.00');
  expect(screen.getAllByText('$50.00', { includeHiddenElements: true })).toHaveLength(1);
});

describe('after one member signs out and another signs in', () => {
  async function switchMembers() {
    const firstMember = await createTestMember(sharedServer, { balanceCents: 5_000 });
    const secondMember = await createTestMember(sharedServer, {
      displayName: 'Daniel Okafor',
      balanceCents: 700,
    });
    const app = await renderApp({ member: firstMember });
    await waitFor(async () => expect(await readDeviceStorage()).toContain('Maya'));
    await pressControl('Settings', 'tab');
    await confirmSignOut();
    await submitSignInForm(secondMember);
    await screen.findByText('$7.00');
    return { app, firstMember };
  }

  test('nothing of the first is shown', async () => {
    await switchMembers();

    expect(screen.queryAllByText(/Maya|\$50\.00/, { includeHiddenElements: true })).toHaveLength(0);
  });

  test('nothing of the first is stored', async () => {
    const { app, firstMember } = await switchMembers();
    await waitFor(async () => expect(await readDeviceStorage()).toContain('Daniel'));

    const storedText = [await readDeviceStorage(), ...app.secureStorage.entries.values()].join('');

    expect(storedText).not.toMatch(new RegExp(`Maya|${firstMember.id}|${firstMember.contact}`));
  });
});
