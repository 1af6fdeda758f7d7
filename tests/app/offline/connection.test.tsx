import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { transfers } from '@/domain/transfers/transfer';
import { setAppState, setNetworkConnected } from '@/tests/app/support/deviceEvents';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { lookUpMember, renderMemberTransferReview } from '@/tests/app/transfers/sendInteractions';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createSenderAndRecipient, sendToMember } from '@/tests/fixtures/transfers';
import { creditWallet } from '@/tests/fixtures/wallets';
import { backdateSavedCache, waitForSavedHome } from './savedCache';

const OFFLINE_BANNER = /^You’re offline · Last updated/;
const OFFLINE_REASON = 'You’re offline. Reconnect to continue.';

async function renderSavedHome() {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  const app = await renderApp({ member });
  await waitForSavedHome();
  return { app, member };
}

function waitUntilOnline() {
  return waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
}

test('a launch with no network shows the saved balance and history with their original time', async () => {
  const { app } = await renderSavedHome();
  app.network.cutConnections();
  await screen.findByText(OFFLINE_BANNER);
  await backdateSavedCache(new Date(2026, 2, 5, 20, 52));

  await app.restart();

  // This banner follows Firestore's empty offline snapshots, so those have been ignored by now.
  expect(await screen.findByText(/Last updated Mar 5 at 8:52\sp\.m\./)).toBeOnTheScreen();
  expect(screen.getByText('$50.00')).toBeOnTheScreen();
  expect(screen.getByText('+$50.00')).toBeOnTheScreen();
});

test('a connected network that cannot reach the server disables Send', async () => {
  const { app } = await renderSavedHome();

  app.network.cutConnections();

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a connection that stalls without closing counts as offline once a call times out', async () => {
  const { app } = await renderSavedHome();
  await pressControl('Send');
  app.firebase.callTimeoutMs = 100;
  app.network.stallConnections();

  await lookUpMember('daniel@example.com');

  expect(await screen.findByText(OFFLINE_REASON)).toBeOnTheScreen();
});

test('a connection that stalls on a switch from Wi-Fi to cellular counts as offline', async () => {
  const { app } = await renderSavedHome();
  const [reportNetworkState] = NetInfo.addEventListener.mock.lastCall;
  reportNetworkState({ isConnected: true, type: 'wifi' });
  app.network.stallConnections();

  reportNetworkState({ isConnected: true, type: 'cellular' });

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('a screen that failed to load recovers on return to the foreground', async () => {
  const { sender, recipient } = await createSenderAndRecipient(sharedServer);
  const { transferId } = await sendToMember(sharedServer, sender, recipient);
  const transferRef = sharedServer.database.getRef(transfers, transferId);
  await transferRef.update({ recipientName: null });
  await renderApp({ member: sender, url: `/transfers/${transferId}` });
  await screen.findByText('We couldn’t load this');
  await transferRef.update({ recipientName: 'Daniel O.' });

  setAppState('background');
  setAppState('active');

  expect(await screen.findByText('sent to Daniel O.')).toBeOnTheScreen();
});

test('the app recovers by itself when the server is reachable again', async () => {
  const { app } = await renderSavedHome();
  app.network.cutConnections();
  await screen.findByText(OFFLINE_BANNER);

  app.network.restoreConnections();

  await waitUntilOnline();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a tip that arrived while offline shows on reconnecting', async () => {
  const { app, member } = await renderSavedHome();
  app.goOffline();
  await creditWallet(sharedServer, member, 3_500);

  app.goOnline();

  expect(await screen.findByText('$85.00')).toBeOnTheScreen();
  await waitUntilOnline();
});

test('a tip that arrived in the background shows on return, without a refresh', async () => {
  const { app, member } = await renderSavedHome();
  setAppState('background');
  app.goOffline();
  await creditWallet(sharedServer, member, 3_500);
  // A suspended app gets no network event. It learns of the network only when it asks.
  app.network.restoreConnections();
  NetInfo.refresh.mockImplementationOnce(async () => setNetworkConnected(true));

  setAppState('active');

  expect(await screen.findByText('$85.00')).toBeOnTheScreen();
  await waitUntilOnline();
});

test('a press on Send while offline is not queued for the reconnection', async () => {
  const { app } = await renderMemberTransferReview();
  await screen.findByText('Review your transfer');
  app.goOffline();
  await screen.findByText(OFFLINE_REASON);

  fireEvent.press(screen.getByRole('button', { name: 'Send $20.00' }));
  app.goOnline();

  await screen.findByRole('button', { name: 'Send $20.00', disabled: false });
  expect(app.network.calls).not.toContain('memberTransfer');
});
