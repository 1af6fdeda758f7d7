import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { cards } from '@/domain/card/card';
import { setAppState } from '@/tests/app/support/deviceEvents';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { failActivation, WRONG_ACTIVATION_CODE } from '@/tests/fixtures/activation';
import { getCard } from '@/tests/fixtures/cards';
import { createCardholder } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { openActivation, openScanner, scanCode } from './openActivation';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

describe('scanning', () => {
  test('one wrong QR code reported 30 times is one failed attempt', async () => {
    const { app, card } = await openScanner();

    scanCode(app, WRONG_ACTIVATION_CODE, 15);
    await screen.findByText('That code doesn’t match your card. 4 tries left.');
    scanCode(app, WRONG_ACTIVATION_CODE, 15);
    scanCode(app, card.activationCode);

    await screen.findByText('Your card is ready');
    expect(await getCard(sharedServer, card)).toMatchObject({ failedActivationCount: 1 });
  });

  test('a QR code that is not a Sunup code costs no attempt', async () => {
    const { app, card } = await openScanner();

    scanCode(app, 'https://example.com/menu');
    await screen.findByText(/That isn’t a Sunup QR code/);
    scanCode(app, card.activationCode);

    await screen.findByText('Your card is ready');
    expect(await getCard(sharedServer, card)).toMatchObject({ failedActivationCount: 0 });
  });

  test('a code that never reached the server can be scanned again', async () => {
    const { app, card } = await openScanner();
    app.network.interceptCalls('activateCard', 'dropRequest');
    scanCode(app, card.activationCode);

    await pressControl('Scan again');
    app.network.interceptCalls('activateCard', 'forward');
    scanCode(app, card.activationCode);

    expect(await screen.findByText('Your card is ready')).toBeOnTheScreen();
  });

  test('the flashlight button turns on the torch', async () => {
    const { app } = await openScanner();

    await pressControl('Turn on the flashlight');

    expect(app.device.qrScanner.isTorchOn()).toBe(true);
  });

  test('a camera that fails to start leads to the code field', async () => {
    const { app } = await openScanner();

    act(() => app.device.qrScanner.reportError());

    expect(await screen.findByLabelText('Activation code')).toBeOnTheScreen();
  });

  test('a blocked camera opens after it is allowed in the phone’s settings', async () => {
    const { app } = await openActivation({ qrScanner: { permission: 'blocked' } });
    Linking.openSettings.mockImplementationOnce(async () => {
      app.device.qrScanner.permission = 'granted';
      setAppState('active');
    });

    await pressControl('Turn on');

    expect(await screen.findByText('Scan the QR code')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  test('accepts a code in lower case, with spaces and hyphens', async () => {
    const { card } = await openActivation();
    const code = card.activationCode.toLowerCase();
    await pressControl('Type the code instead');

    await typeInField(
      'Activation code',
      `${code.slice(0, 4)}-${code.slice(4, 8)} ${code.slice(8)}`,
    );
    await pressControl('Activate');

    expect(await screen.findByText('Your card is ready')).toBeOnTheScreen();
  });

  test('pastes a copied code in groups of four', async () => {
    Clipboard.getStringAsync.mockResolvedValueOnce(' 7f3a09bc41de5a60\n');
    await openActivation({ qrScanner: { permission: 'blocked' } });

    await pressControl('Paste');

    expect(await screen.findByDisplayValue('7F3A 09BC 41DE 5A60')).toBeOnTheScreen();
  });

  test('an incomplete code is not sent', async () => {
    const { app } = await openActivation({ qrScanner: { permission: 'blocked' } });

    await typeInField('Activation code', '7F3A 09BC');
    await pressControl('Activate');

    await screen.findByText('Enter all 16 letters and numbers.');
    expect(app.network.calls).not.toContain('activateCard');
  });
});

describe('lockout', () => {
  let clock;

  afterEach(() => clock?.mockRestore());

  test('the fifth wrong code starts a 30-minute countdown', async () => {
    const { app, member } = await openScanner();
    await failActivation(sharedServer, member, 4);

    scanCode(app, WRONG_ACTIVATION_CODE);

    expect(await screen.findByRole('timer')).toHaveTextContent(/Try again in(30:00|29:\d\d)/);
  });

  test('the scanner returns when the countdown ends', async () => {
    const { card } = await openScanner();
    const activationLockedUntil = addMinutes(new Date(), 30);
    await sharedServer.database.getRef(cards, card.id).update({ activationLockedUntil });
    await screen.findByText('Activation is paused');

    clock = jest.spyOn(Date, 'now').mockReturnValue(activationLockedUntil.getTime());

    expect(await screen.findByText('Scan the QR code')).toBeOnTheScreen();
  });
});

test('adding the activated card to the mobile wallet leads to Home', async () => {
  const { app, card } = await openScanner();
  scanCode(app, card.activationCode);

  await pressControl('Add to mobile wallet');

  expect(await screen.findByRole('button', { name: 'Wallet balance, $0.00' })).toBeOnTheScreen();
});

test('skipping leads to the reminder on Home', async () => {
  await openActivation();

  await pressControl('I don’t have my card yet');

  expect(await screen.findByText('Activate your card')).toBeOnTheScreen();
});

test('a member whose card is active has nothing to activate', async () => {
  await renderApp({ member: await createCardholder(sharedServer), url: '/card/activate' });

  expect(await screen.findByText('Your card is already activated')).toBeOnTheScreen();
});
