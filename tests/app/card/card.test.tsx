import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { getCard, reportCardLost } from '@/tests/fixtures/cards';
import { createCardholder } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

async function openCard(device = {}) {
  const member = await createCardholder(sharedServer);
  const app = await renderApp({ member, url: '/card', device });
  await screen.findByLabelText(`Card ending in ${member.card.last4}`);
  return { app, member };
}

test('a card that was just locked can be unlocked', async () => {
  const { member } = await openCard();
  await pressControl('Lock card', 'switch');
  await screen.findByText('Locked · purchases are declined');

  await pressControl('Lock card', 'switch');

  await screen.findByText('Active');
  expect(await getCard(sharedServer, member.card)).toMatchObject({ status: 'active' });
});

test('the disabled lock switch says that the phone is offline', async () => {
  const { app } = await openCard();

  app.goOffline();

  const lockSwitch = await screen.findByRole('switch', { name: 'Lock card', disabled: true });
  expect(lockSwitch).toHaveTextContent(/You’re offline/);
});

test('confirming a lost card shows its replacement on the way', async () => {
  const { member } = await openCard();
  await pressControl('Report lost or stolen');

  await pressControl('Block and replace card');

  await screen.findByText('Your new card is on its way');
  expect(await getCard(sharedServer, member.card)).toMatchObject({ status: 'lost' });
});

test('declining the confirmation reports nothing', async () => {
  const { app } = await openCard();
  await pressControl('Report lost or stolen');

  await pressControl('Keep this card');

  await screen.findByText('Active');
  expect(app.network.calls).not.toContain('reportLost');
});

test('a lost-card report that never reached the server says so', async () => {
  const { app } = await openCard();
  app.network.interceptCalls('reportLost', 'dropRequest');
  await pressControl('Report lost or stolen');

  await pressControl('Block and replace card');

  expect(await screen.findByText(/That didn’t go through/)).toBeOnTheScreen();
});

test('activating the replacement makes the lost card replaced', async () => {
  const { member } = await openCard({ qrScanner: { permission: 'blocked' } });
  const replacement = await reportCardLost(sharedServer, member);
  await pressControl('Activate new card');

  await typeInField('Activation code', replacement.activationCode);
  await pressControl('Activate');

  await screen.findByText('Your card is ready');
  expect(await getCard(sharedServer, member.card)).toMatchObject({ status: 'replaced' });
});

test('a lost card leads to the purchases to check', async () => {
  const { app, member } = await openCard();
  await reportCardLost(sharedServer, member);

  await pressControl('Check your purchases');

  await waitFor(() => expect(app.view.getPathname()).toBe('/transactions'));
});

test.each([
  ['added', 'Your card is in your mobile wallet'],
  ['cancelled', 'Your card wasn’t added. You can add it any time.'],
  ['failed', 'We couldn’t add your card. Try again.'],
  ['unavailable', 'Open the Wallet app on your phone.'],
])('explains the mobile wallet result %s', async (result, expectedText) => {
  await openCard({ walletProvisioning: { result } });

  await pressControl('Add to mobile wallet');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
