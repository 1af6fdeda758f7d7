import { screen } from '@testing-library/react-native';
import { openActivation, scanCode } from '@/tests/app/activation/openActivation';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { getCard } from '@/tests/fixtures/cards';
import { createCardholder, preparePurchase } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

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
