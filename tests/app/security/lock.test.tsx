import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';
import { openDeepLink } from '@/tests/app/auth/deepLinks';
import { confirmSignOut } from '@/tests/app/auth/signOut';
import { setAppState } from '@/tests/app/support/deviceEvents';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { expirePasswordEntry } from './passwordEntry';

const LOCK_MESSAGE = 'Sunup locked while you were away.';

async function renderWithFaceId(url = '/') {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  return renderApp({ member, url, device: { biometrics: { enrolledKind: 'faceId' } } });
}

/** Accepts the offer of Face ID, which then stops recognizing the member. */
async function renderWithUnlockOn() {
  const app = await renderWithFaceId();
  await screen.findByText('Unlock with Face ID?');
  await pressControl('Turn on');
  await screen.findByText('Sunup now unlocks with Face ID');
  await screen.findByText('$50.00');
  app.device.biometrics.isOwnerRecognized = false;
  return app;
}

function returnFromBackground({ elapsedMinutes }) {
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() - elapsedMinutes * 60_000);
  setAppState('background');
  clock.mockRestore();
  setAppState('active');
}

async function renderLockedApp() {
  const app = await renderWithUnlockOn();
  returnFromBackground({ elapsedMinutes: 5 });
  await screen.findByText('Still locked. Try again, or use your password.');
  return app;
}

test('the app locks at launch', async () => {
  const app = await renderWithUnlockOn();

  await app.restart('/settings');

  expect(await screen.findByText(LOCK_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Change password')).toBeNull();
});

test('the app stays unlocked after four minutes in the background', async () => {
  await renderWithUnlockOn();

  returnFromBackground({ elapsedMinutes: 4 });

  expect(screen.getByText('$50.00')).toBeOnTheScreen();
});

test('the app locks after five minutes in the background', async () => {
  await renderWithUnlockOn();

  returnFromBackground({ elapsedMinutes: 5 });

  expect(screen.getByText(LOCK_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('$50.00')).toBeNull();
});

test('the app does not lock after the offer is declined', async () => {
  await renderWithFaceId();
  await screen.findByText('Unlock with Face ID?');
  await pressControl('Not now');

  returnFromBackground({ elapsedMinutes: 60 });

  expect(screen.queryByText(LOCK_MESSAGE)).toBeNull();
});

test('Face ID unlocks offline', async () => {
  const app = await renderLockedApp();
  app.goOffline();
  app.device.biometrics.isOwnerRecognized = true;

  await pressControl('Unlock with Face ID');

  expect(await screen.findByText('$50.00')).toBeOnTheScreen();
});

test('the password unlocks', async () => {
  await renderLockedApp();

  await pressControl('Use password');
  await typeInField('Password', 'correct horse battery');
  await pressControl('Unlock Sunup');

  expect(await screen.findByText('$50.00')).toBeOnTheScreen();
});

test('a wrong password does not unlock', async () => {
  await renderLockedApp();

  await pressControl('Use password');
  await typeInField('Password', 'wrong password');
  await pressControl('Unlock Sunup');

  await screen.findByText('That password isn’t right.');
  expect(screen.queryByText('$50.00')).toBeNull();
});

test('signing out removes the lock screen', async () => {
  await renderLockedApp();

  await confirmSignOut();

  expect(screen.queryByText(LOCK_MESSAGE)).toBeNull();
});

test('a deep link opens its screen behind the lock', async () => {
  await renderLockedApp();

  await openDeepLink('sunup://settings/profile');

  const field = await screen.findByLabelText('Full name', { includeHiddenElements: true });
  expect(field).not.toBeVisible();
  expect(screen.getByText(LOCK_MESSAGE)).toBeVisible();
});

test('Android back leaves the locked app, even with a sheet open behind it', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderLockedApp();
  await openDeepLink('sunup://welcome?code=7KQ4M-2XH9P');
  await screen.findByText('Stay signed in', { includeHiddenElements: true });
  const [, latestListener] = addListener.mock.lastCall;

  const isHandled = latestListener();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('a screen behind the lock makes no announcement', async () => {
  const app = await renderLockedApp();
  AccessibilityInfo.announceForAccessibility.mockClear();

  app.goOffline();

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('an inactive app is covered', async () => {
  await renderApp({ member: await createTestMember(sharedServer), url: '/settings' });
  await screen.findByText('Maya Tremblay');

  setAppState('inactive');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('turning Face ID on asks for a password that is no longer recent', async () => {
  await renderWithFaceId('/settings');
  await screen.findByText('Face ID');
  expirePasswordEntry();

  await pressControl('Face ID', 'switch');
  await typeInField('Password', 'correct horse battery');
  await pressControl('Confirm password');

  expect(await screen.findByRole('switch', { name: 'Face ID', checked: true })).toBeOnTheScreen();
});

test('setting the clock back does not avoid a password that was already asked for', async () => {
  await renderWithFaceId('/settings');
  await screen.findByText('Face ID');
  expirePasswordEntry();
  await pressControl('Face ID', 'switch');
  await pressControl('Close');
  await waitFor(() => expect(screen.queryByText('Enter your password')).toBeNull());

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 4 * 60_000);
  fireEvent.press(screen.getByRole('switch', { name: 'Face ID' }));
  clock.mockRestore();

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
});

test('closing the password sheet before the server answers confirms nothing', async () => {
  await renderWithFaceId('/settings');
  await screen.findByText('Face ID');
  expirePasswordEntry();
  await pressControl('Face ID', 'switch');
  await typeInField('Password', 'correct horse battery');
  const expiredSession = useSessionStore.getState().session;

  fireEvent.press(screen.getByText('Confirm password'));
  fireEvent.press(screen.getByLabelText('Close'));

  await waitFor(() => expect(useSessionStore.getState().session).not.toBe(expiredSession));
  expect(await screen.findByRole('switch', { name: 'Face ID' })).not.toBeChecked();
});
