import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDeepLink } from '@/tests/app/auth/deepLinks';
import { setAppState } from '@/tests/app/support/deviceEvents';
import { pressControl } from '@/tests/app/support/interactions';
import { readDeviceStorage, renderApp } from '@/tests/app/support/renderApp';
import {
  fillETransferForm,
  lookUpMember,
  pressDigits,
  renderMemberTransferReview,
} from '@/tests/app/transfers/sendInteractions';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { sendToMember } from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';

const UNKNOWN_OUTCOME = 'Checking your $20.00 transfer to Daniel O.';
const BLOCKED_REASON = /^We’re still checking your last request/;

/** Confirms $20 of $50 while the network treats calls to `memberTransfer` by `mode`. */
async function sendWithInterception(mode) {
  const { app, sender, recipient } = await renderMemberTransferReview();
  app.network.interceptCalls('memberTransfer', mode);
  await pressControl('Send $20.00');
  await waitFor(() => expect(app.network.calls).toContain('memberTransfer'));
  return { app, sender, recipient };
}

async function sendWithUnknownOutcome() {
  const { app, recipient } = await sendWithInterception('dropResponse');
  app.network.interceptCalls('cancelUncommittedRequest', 'dropRequest');
  await screen.findByText(UNKNOWN_OUTCOME);
  return { app, recipient };
}

function waitForBalance(member, expectedCents) {
  return waitFor(async () =>
    expect(await getBalanceCents(sharedServer, member)).toBe(expectedCents),
  );
}

test('a double tap debits once', async () => {
  const { app, sender } = await renderMemberTransferReview();
  const button = await screen.findByRole('button', { name: 'Send $20.00' });

  // One `act` delivers both presses before the button renders as pending.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('sent to Daniel O.');
  expect(app.network.calls).toEqual(['findMember', 'memberTransfer']);
  expect(await getBalanceCents(sharedServer, sender)).toBe(3_000);
});

test('a press on Edit right after the confirmation does not hide a refusal', async () => {
  const { sender, recipient } = await renderMemberTransferReview();
  const button = await screen.findByRole('button', { name: 'Send $20.00' });
  await sendToMember(sharedServer, sender, recipient, { amountCents: 4_500 });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  });

  expect(await screen.findByText('Nothing was sent')).toBeOnTheScreen();
});

test('a retry after a lost response debits once', async () => {
  const { app, sender } = await sendWithInterception('dropResponse');

  app.network.interceptCalls('memberTransfer', 'forward');

  await screen.findByText('sent to Daniel O.');
  expect(app.network.calls).toEqual(['findMember', 'memberTransfer', 'memberTransfer']);
  expect(await getBalanceCents(sharedServer, sender)).toBe(3_000);
});

test('a transfer whose every response is lost still ends in its receipt', async () => {
  const { sender } = await sendWithInterception('dropResponse');

  expect(await screen.findByText('sent to Daniel O.')).toBeOnTheScreen();
  expect(await getBalanceCents(sharedServer, sender)).toBe(3_000);
});

test('after a lost response and a restart, the app says that the money was sent', async () => {
  const { app, sender } = await sendWithInterception('holdResponse');
  await waitForBalance(sender, 3_000);

  await app.restart();

  expect(await screen.findByText('Daniel O. got your $20.00.')).toBeOnTheScreen();
  expect(app.network.calls).toEqual(['findMember', 'memberTransfer', 'cancelUncommittedRequest']);
  await pressControl('Done');
  expect(await screen.findByText('$30.00')).toBeOnTheScreen();
});

test('a request reported as not sent cannot commit when it arrives late', async () => {
  const { app, sender } = await sendWithInterception('holdRequest');
  await app.restart();
  await screen.findByText('Daniel O. didn’t get your $20.00. The money never left your wallet.');

  const { error } = await app.network.deliverHeldRequest();

  expect(error.details.errorCode).toBe('request_cancelled');
  expect(await getBalanceCents(sharedServer, sender)).toBe(5_000);
});

test('a request that never arrived can be sent again', async () => {
  const { app, sender } = await sendWithInterception('dropRequest');
  await screen.findByText(/^That didn’t go through, and nothing was changed/);
  app.network.interceptCalls('memberTransfer', 'forward');

  await pressControl('Send $20.00');

  await screen.findByText('sent to Daniel O.');
  expect(await getBalanceCents(sharedServer, sender)).toBe(3_000);
});

test('a member who leaves while the outcome is unknown is told on reconnecting', async () => {
  const { app, sender } = await sendWithInterception('holdResponse');
  await waitForBalance(sender, 3_000);
  app.goOffline();
  app.network.interceptCalls('memberTransfer', 'forward');
  await screen.findByText(UNKNOWN_OUTCOME);
  await pressControl('Back to Home');
  await waitFor(() => expect(app.view.getPathname()).toBe('/'));

  app.goOnline();

  expect(await screen.findByText('Daniel O. got your $20.00.')).toBeOnTheScreen();
});

test('an outcome that arrived in the background is still reported after a restart', async () => {
  const { app } = await renderMemberTransferReview();
  await pressControl('Send $20.00');
  setAppState('background');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('sunup.pendingRequests')).toContain('completed'),
  );

  setAppState('active');
  await app.restart();

  expect(await screen.findByText('Daniel O. got your $20.00.')).toBeOnTheScreen();
});

test('an outcome that arrives under another screen is reported there', async () => {
  const { app } = await sendWithUnknownOutcome();
  await openDeepLink('sunup://notifications');
  await waitFor(() => expect(app.view.getPathname()).toBe('/notifications'));

  app.network.interceptCalls('cancelUncommittedRequest', 'forward');

  expect(await screen.findByText('Daniel O. got your $20.00.')).toBeOnTheScreen();
  expect(app.view.getPathname()).toBe('/notifications');
});

test('an e-Transfer is blocked while the outcome of a member transfer is unknown', async () => {
  await sendWithUnknownOutcome();
  await pressControl('Back to Home');

  await pressControl('Send');
  await fillETransferForm({ Amount: '20' });
  await pressControl('Review');

  expect(await screen.findByText(BLOCKED_REASON)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send $20.00' })).toBeDisabled();
});

test('a second transfer is blocked while the outcome of the first is unknown', async () => {
  const { recipient } = await sendWithUnknownOutcome();
  await pressControl('Back to Home');

  await pressControl('Send');
  await lookUpMember(recipient.contact);
  await pressDigits('20');
  await pressControl('Review');

  expect(await screen.findByText(BLOCKED_REASON)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send $20.00' })).toBeDisabled();
});

test('the security answer is never written to the phone', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 100_000 });
  const app = await renderApp({ member, url: '/send' });
  const writeSecureItem = jest.spyOn(app.secureStorage, 'setItemAsync');
  await fillETransferForm({ Answer: 'Marquette' });
  await pressControl('Review');

  await pressControl('Send $250.00');

  await screen.findByText('Submitted');
  await waitFor(async () => expect(await readDeviceStorage()).toContain('etransfer_out'));
  const writes = JSON.stringify([AsyncStorage.multiSet.mock.calls, writeSecureItem.mock.calls]);
  expect(writes).toContain('Priya Nair');
  expect(writes).not.toMatch(/marquette/i);
});
