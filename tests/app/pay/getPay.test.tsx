import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { Share } from 'react-native';
import { findRow, pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import {
  createTestWorker,
  offboardWorker,
  recordShift,
  runPayday,
  setPreferences,
  takeAdvance,
} from '@/tests/fixtures/pay';
import {
  createWorkerWithCarryover,
  createWorkerWithShortfall,
  createWorkerWithWages,
} from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { confirmAdvance, openConfirmation } from './payInteractions';

describe('the amount', () => {
  test('a slider step replaces the typed amount', async () => {
    await renderApp({ member: await createWorkerWithWages(), url: '/get-pay' });
    await typeInField('Amount', '42.50');

    fireEvent(screen.getByLabelText('Amount to take'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByText(/^Leaves \$155\.00 for/)).toBeOnTheScreen();
  });

  test('Max stops at the personal limit', async () => {
    const member = await createWorkerWithWages();
    await setPreferences(sharedServer, member, { personalLimitCents: 7_500 });
    await renderApp({ member, url: '/get-pay' });

    await pressControl(/^Max/);
    await pressControl('Continue');

    expect(await screen.findByText('Confirm and get $75.00')).toBeOnTheScreen();
  });

  test('text that is not an amount disables Continue', async () => {
    await renderApp({ member: await createWorkerWithWages(), url: '/get-pay' });

    await typeInField('Amount', '12abc');

    expect(await screen.findByText('Enter an amount like 25.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('the confirmation', () => {
  test('shows what is left for payday', async () => {
    await renderApp({
      member: await createWorkerWithWages({ advancedCents: 4_000 }),
      url: '/get-pay',
    });

    await openConfirmation('30.60');

    expect(await findRow('Left for payday')).toHaveTextContent('Left for payday$129.40');
  });

  test('says how much repays a card shortfall', async () => {
    await renderApp({ member: await createWorkerWithShortfall() });
    await pressControl('Get pay');

    await openConfirmation('30');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /^The first \$12\.00 repays a card .*That leaves \$18\.00 for your wallet\.$/,
    );
  });

  test('sends once for a double tap', async () => {
    const app = await renderApp({ member: await createWorkerWithWages(), url: '/get-pay' });
    await openConfirmation('30');

    const confirmButton = screen.getByRole('button', { name: 'Confirm and get $30.00' });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await screen.findByText('is in your wallet');

    expect(app.network.calls.filter((name) => name === 'createAdvance')).toHaveLength(1);
  });

  test('is refused, not moved to a later payday, if the period changes while it is open', async () => {
    const member = await createWorkerWithWages();
    await renderApp({ member, url: '/get-pay' });
    await openConfirmation('30');
    await runPayday(sharedServer, member.employer);
    await recordShift(sharedServer, member, { grossCents: 17_400 });
    await screen.findByText('$87.00', { includeHiddenElements: true });

    await pressControl('Confirm and get $30.00');

    expect(await screen.findByText(/^A new pay period has started/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing was taken')).toBeOnTheScreen();
    expect(await getBalanceCents(sharedServer, member)).toBe(20_000);
  });

  test('reports its outcome to a member who left after a lost response', async () => {
    const app = await renderApp({ member: await createWorkerWithWages(), url: '/get-pay' });
    app.network.interceptCalls('createAdvance', 'dropResponse');
    app.network.interceptCalls('cancelUncommittedRequest', 'dropRequest');
    await confirmAdvance('30');

    await pressControl('Back to Home');
    await screen.findByText('Wallet balance');
    app.network.interceptCalls('cancelUncommittedRequest', 'forward');

    expect(await screen.findByText('$30.00 of early pay is in your wallet.')).toBeOnTheScreen();
  });
});

describe('the receipt', () => {
  test('shows the new balance without waiting for Firestore', async () => {
    const member = await createWorkerWithWages({ advancedCents: 4_000 });
    const app = await renderApp({ member, url: '/get-pay' });
    await openConfirmation('30');
    await disableNetwork(app.firebase.firestore);

    await pressControl('Confirm and get $30.00');

    expect(await findRow('New balance')).toHaveTextContent('New balance$70.00');
  });

  test('lists the part that repaid a card shortfall', async () => {
    const member = await createWorkerWithShortfall();
    const { advanceId } = await takeAdvance(sharedServer, member, 3_000);

    await renderApp({ member, url: `/advances/${advanceId}` });

    expect(await findRow('Repaid to Sunup')).toHaveTextContent('Repaid to Sunup−$12.00');
  });

  test('goes back to Home, not to the confirmation', async () => {
    const app = await renderApp({ member: await createWorkerWithWages() });
    await pressControl('Get pay');
    await confirmAdvance('30');

    await pressControl('Done');

    await waitFor(() => expect(app.view.getPathname()).toBe('/'));
  });

  test('is shared as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    await renderApp({ member: await createWorkerWithWages(), url: '/get-pay' });
    await confirmAdvance('30');

    await pressControl('Share receipt');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Amount: $30.00') });
  });

  test('says when its ID is unknown', async () => {
    await renderApp({ member: await createTestWorker(sharedServer), url: '/advances/unknown' });

    expect(await screen.findByText('We couldn’t find this receipt')).toBeOnTheScreen();
  });
});

describe('when nothing can be taken', () => {
  test('a carried-over amount is explained with the wages that clear it', async () => {
    await renderApp({ member: await createWorkerWithCarryover(), url: '/get-pay' });

    expect(
      await screen.findByText(/didn’t cover \$30\.00 .* another \$70\.00 in wages is approved/),
    ).toBeOnTheScreen();
  });

  test('offboarding replaces the form with the reason', async () => {
    const member = await createWorkerWithWages();
    await renderApp({ member, url: '/get-pay' });
    await screen.findByLabelText('Amount');

    await offboardWorker(sharedServer, member);

    expect(await screen.findByText(/^Your job at Harbour & Pine has ended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});
