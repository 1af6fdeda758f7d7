import { screen, waitFor } from '@testing-library/react-native';
import { wallets } from '@/domain/ledger/wallet';
import { members } from '@/domain/members/member';
import { openActivation, scanCode } from '@/tests/app/activation/openActivation';
import { openPasswordStep, submitFirstPassword } from '@/tests/app/auth/signUpSteps';
import { waitForSavedHome } from '@/tests/app/offline/savedCache';
import { findRow, pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import {
  fillETransferForm,
  renderMemberTransferReview,
} from '@/tests/app/transfers/sendInteractions';
import { getCard } from '@/tests/fixtures/cards';
import { createPostedPurchases } from '@/tests/fixtures/history';
import { createTestInvitation } from '@/tests/fixtures/invitations';
import { createTestMember, generatePhoneNumber } from '@/tests/fixtures/members';
import { runPayday } from '@/tests/fixtures/pay';
import { createWorkerWithWages } from '@/tests/fixtures/payHistory';
import { createCardholder, preparePurchase, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { submitETransfer } from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';

test('check 1, Invitation: signing up with the invited number creates a member and an empty wallet', async () => {
  const invitation = await createTestInvitation(sharedServer, { contact: generatePhoneNumber() });
  const app = await renderApp();

  await openPasswordStep(invitation);
  await submitFirstPassword();

  await waitFor(() => expect(app.view.getPathname()).toBe('/card/activate'));
  const member = await sharedServer.database.getDocument(members, invitation.memberId);
  const wallet = await sharedServer.database.getDocument(wallets, invitation.memberId);
  expect(member).toMatchObject({ phone: invitation.contact, hasPassword: true });
  expect(wallet).toMatchObject({ balanceCents: 0, currency: 'CAD' });
});

test('check 2, Activation: scanning the QR code makes an inactive card active', async () => {
  const { app, card } = await openActivation();
  await pressControl('Scan my card');
  await screen.findByText('Scan the QR code');

  scanCode(app, card.activationCode);

  await screen.findByText('Your card is ready');
  expect(await getCard(sharedServer, card)).toMatchObject({ status: 'active' });
});

test('check 3, Camera denied: typing a valid code activates the card', async () => {
  const { card } = await openActivation({ qrScanner: { permissionAnswer: 'denied' } });
  await pressControl('Scan my card');

  await typeInField('Activation code', card.activationCode);
  await pressControl('Activate');

  await screen.findByText('Your card is ready');
  expect(await getCard(sharedServer, card)).toMatchObject({ status: 'active' });
});

test('check 4, Early access: a 50% cap on $200 with $40 taken shows $60 available', async () => {
  const member = await createWorkerWithWages({ earlyAccessPct: 50, advancedCents: 4_000 });
  await renderApp({ member });

  await pressControl('Get pay');

  expect(await findRow('Available now')).toHaveTextContent('Available now$60.00');
});

test('check 5, Over limit: $70 with $60 available disables the button with a limit message', async () => {
  const member = await createWorkerWithWages({ advancedCents: 4_000 });
  await renderApp({ member, url: '/get-pay' });

  await typeInField('Amount', '70');

  expect(
    await screen.findByRole('alert', { name: 'You can take up to $60.00 right now' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('check 6, Payday: $200 of wages with a $40 advance posts $160 and shows the advance as deducted', async () => {
  const member = await createWorkerWithWages({ advancedCents: 4_000 });
  await renderApp({ member });
  await screen.findByText('+$40.00');

  await runPayday(sharedServer, member.employer);

  expect(await screen.findByText('+$160.00')).toBeOnTheScreen();
  await pressControl('Earnings', 'tab');
  await pressControl('Previous period');
  expect(
    await screen.findByLabelText(/^Early pay, .* · deducted on .*, \+\$40\.00$/),
  ).toBeOnTheScreen();
});

test('check 7, Locked card: a purchase is declined and its transaction shows as failed', async () => {
  const member = await createCardholder(sharedServer);
  const purchase = preparePurchase(sharedServer, member.card);
  await renderApp({ member, url: '/card' });
  await pressControl('Lock card', 'switch');
  await screen.findByText('Locked · purchases are declined');

  await purchase.authorize(1_250);

  expect(await purchase.getRow()).toMatchObject({ status: 'failed', declineReason: 'card_locked' });
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /Café Boréal.*Declined/ })).toBeOnTheScreen();
});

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

test('check 11, Insights: three categories this week show three slices with their totals', async () => {
  const member = await createCardholder(sharedServer);
  await createPostedPurchases(sharedServer, member.card, [
    [testMerchants.grocery, 4_218],
    [testMerchants.bakery, 782],
    [testMerchants.cafe, 2_625],
    [testMerchants.transit, 375],
  ]);
  await renderApp({ member });

  await pressControl('Insights');

  await screen.findByRole('img', {
    name: 'Spending by category: Groceries $50.00 (63%), Dining $26.25 (33%), Transport $3.75 (5%)',
  });
  expect(screen.getByRole('tab', { name: 'Weekly' })).toBeSelected();
  expect(screen.getAllByTestId('chart-slice')).toHaveLength(3);
  expect(screen.getByText('$80.00')).toBeOnTheScreen();
});
