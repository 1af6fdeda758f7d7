import { act, screen, waitFor } from '@testing-library/react-native';
import { members } from '@/domain/members/member';
import { updateSession } from '@/stores/sessionStore';
import { confirmSignOut } from '@/tests/app/auth/signOut';
import { pressControl, submitSignInForm, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestMember } from '@/tests/fixtures/members';
import { waitForVerificationCode } from '@/tests/fixtures/messages';
import { sharedServer } from '@/tests/fixtures/sharedServer';

function getStoredMember({ id }) {
  return sharedServer.database.getDocument(members, id);
}

async function openSettings(memberOptions) {
  const member = await createTestMember(sharedServer, memberOptions);
  const app = await renderApp({ member, url: '/settings' });
  await screen.findByText('Maya Tremblay');
  return { app, member };
}

test('a new name is saved', async () => {
  const { member } = await openSettings();

  await pressControl('Profile, Maya Tremblay');
  await typeInField('Full name', ' Maya Roy ');
  await pressControl('Save');

  await screen.findByText('Name saved');
  expect((await getStoredMember(member)).displayName).toBe('Maya Roy');
});

test('a language chosen offline reaches the preferences after a restart', async () => {
  const { app, member } = await openSettings();
  app.goOffline();
  await pressControl('Language, English');
  await pressControl('Français', 'radio');
  await screen.findByText('Sécurité');

  await app.restart('/settings');
  app.goOnline();

  await waitFor(async () =>
    expect((await getStoredMember(member)).preferences.language).toBe('fr'),
  );
});

test('the light appearance darkens the text', async () => {
  await openSettings();

  await pressControl('Appearance, Dark');
  await pressControl('Light', 'radio');

  expect(await screen.findByText('Maya Tremblay')).toHaveStyle({ color: '#14120C' });
});

describe('Change password', () => {
  async function submitPasswords(currentPassword) {
    await pressControl('Change password');
    await typeInField('Current password', currentPassword);
    await typeInField('New password', 'a new long password');
    await pressControl('Save new password');
  }

  test('a wrong current password is refused', async () => {
    await openSettings();

    await submitPasswords('wrong password');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
  });

  test('the new password signs in', async () => {
    const { member } = await openSettings({ balanceCents: 5_000 });
    await submitPasswords(member.password);
    await screen.findByText('Password changed');
    await confirmSignOut();

    await submitSignInForm({ contact: member.contact, password: 'a new long password' });

    expect(await screen.findByText('$50.00')).toBeOnTheScreen();
  });

  test('this phone stays signed in when the revocation arrives before the response', async () => {
    const member = await createTestMember(sharedServer);
    const sessionsRevokedAt = new Date('2020-01-01');
    await sharedServer.database.getRef(members, member.id).update({ sessionsRevokedAt });
    const app = await renderApp({ member, url: '/settings' });
    await screen.findByText('Maya Tremblay');
    app.network.interceptCalls('setPassword', 'holdRequest');
    await submitPasswords(member.password);
    await waitFor(() => expect(app.network.calls).toContain('setPassword'));

    // An `authTimeMs` before `sessionsRevokedAt` revokes at once; a snapshot could outlast the call.
    act(() => updateSession({ authTimeMs: 0 }));

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
  });

  test('this phone stays signed in when the response is lost', async () => {
    const { app, member } = await openSettings();
    app.network.interceptCalls('setPassword', 'dropResponse');

    await submitPasswords(member.password);

    await screen.findByText('Password changed');
    expect(await screen.findByText('Maya Tremblay')).toBeOnTheScreen();
  });

  test('a forgotten password is reset without signing out', async () => {
    const { member } = await openSettings();
    await pressControl('Change password');

    await pressControl('Forgot your password?');
    await pressControl('Send code');
    await screen.findByText('Choose a new password');
    await typeInField('6-digit code', await waitForVerificationCode(sharedServer, member.contact));
    await typeInField('New password', 'a new long password');
    await pressControl('Save new password');

    await screen.findByText('Password changed');
    expect(await screen.findByText('Maya Tremblay')).toBeOnTheScreen();
  });
});
