import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { readDeviceStorage, renderApp } from '@/tests/app/support/renderApp';
import {
  fillETransferForm,
  pressDigits,
  renderMemberTransferReview,
} from '@/tests/app/transfers/sendInteractions';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

const UNKNOWN_OUTCOME = 'Checking your $20.00 transfer to Daniel O.';

/** Confirms $20 of $50 while the network treats calls to `memberTransfer` by `mode`. */
async function sendWithInterception(mode) {
  const { app, sender } = await renderMemberTransferReview();
  app.network.interceptCalls('memberTransfer', mode);
  await pressControl('Send $20.00');
  await waitFor(() => expect(app.network.calls).toContain('memberTransfer'));
  return { app, sender };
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

  expect(await screen.findByText('You sent Daniel O. $20.00.')).toBeOnTheScreen();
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

test('a request that never arrived is reported as not sent, and can be sent again', async () => {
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
  await screen.findByText('Wallet balance');

  app.goOnline();

  expect(await screen.findByText('You sent Daniel O. $20.00.')).toBeOnTheScreen();
});

test('a second transfer is blocked while the outcome of the first is unknown', async () => {
  const { app } = await sendWithInterception('dropResponse');
  app.network.interceptCalls('cancelUncommittedRequest', 'dropRequest');
  await pressControl('Back to Home');

  await pressControl('Send');
  await pressControl(/^Daniel O\./);
  await pressDigits('20');
  await pressControl('Review');

  expect(await screen.findByText(/^We’re still checking your last request/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send $20.00' })).toBeDisabled();
});

test('the security answer is never written to the phone', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 100_000 });
  const app = await renderApp({ member, url: '/send' });
  const writeSecureItem = jest.spyOn(app.secureStorage, 'setItemAsync');
  await fillETransferForm({ Answer: 'Marquette' });
  await pressControl('Review');

  await pressControl('Send $250.00');

  await screen.findByText('sent to Priya Nair');
  await waitFor(async () => expect(await readDeviceStorage()).toContain('etransfer_out'));
  const writes = JSON.stringify([AsyncStorage.multiSet.mock.calls, writeSecureItem.mock.calls]);
  expect(writes).toContain('Priya Nair');
  expect(writes).not.toMatch(/marquette/i);
});
