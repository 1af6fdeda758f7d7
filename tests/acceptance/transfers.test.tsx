import { screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { waitForSavedHome } from '@/tests/app/offline/savedCache';
import {
  fillETransferForm,
  renderMemberTransferReview,
} from '@/tests/app/transfers/sendInteractions';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { submitETransfer } from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';

test('check 8, Member transfer: sending $20 of $50 leaves $30, pays the colleague $20 and costs $0', async () => {
  const { sender, recipient } = await renderMemberTransferReview();

  await pressControl('Send $20.00');

  expect(await screen.findByText('sent to Daniel O.')).toBeOnTheScreen();
  expect(screen.getByText('$30.00')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Fee\$0\.00/);
  expect(await getBalanceCents(sharedServer, sender)).toBe(3_000);
  expect(await getBalanceCents(sharedServer, recipient)).toBe(2_000);
});

test('check 9, e-Transfer limit: $200 after $2,900 today is blocked with a daily-limit message', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 400_000 });
  await submitETransfer(sharedServer, member, { amountCents: 290_000 });
  await renderApp({ member, url: '/send' });

  await fillETransferForm({ Amount: '200' });

  expect(
    await screen.findByText('That’s over your daily limit. You can send $100.00 more today.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('check 10, Offline: Home shows cached data with a timestamp, and Send is disabled', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  const app = await renderApp({ member });
  await waitForSavedHome();

  app.goOffline();
  await app.restart();

  expect(await screen.findByText('$50.00')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline · Last updated .*\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
