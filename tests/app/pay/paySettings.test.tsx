import { screen } from '@testing-library/react-native';
import { findRow, pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestWorker, recordShift, setPreferences } from '@/tests/fixtures/pay';
import { createWorkerWithWages } from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { getBalanceCents } from '@/tests/fixtures/wallets';

describe('pay after every shift', () => {
  test('pays the next shift once the member consents', async () => {
    const member = await createTestWorker(sharedServer, { autoPayEnabled: true });
    await renderApp({ member, url: '/settings/auto-pay' });

    await pressControl('Pay me after every shift', 'switch');
    await pressControl('Turn on');
    await screen.findByText('You’ll be paid after every shift');
    await recordShift(sharedServer, member);

    expect(await getBalanceCents(sharedServer, member)).toBe(10_000);
  });

  test('pays nothing after the member turns it off', async () => {
    const member = await createTestWorker(sharedServer, { autoPayEnabled: true });
    await setPreferences(sharedServer, member, { autoPayConsentedAt: new Date() });
    await renderApp({ member, url: '/settings/auto-pay' });

    await pressControl('Pay me after every shift', 'switch');
    await screen.findByText('Pay after every shift is off');
    await recordShift(sharedServer, member);

    expect(await getBalanceCents(sharedServer, member)).toBe(0);
  });

  test('is disabled with the reason when the employer does not offer it', async () => {
    await renderApp({ member: await createTestWorker(sharedServer), url: '/settings/auto-pay' });

    expect(
      await screen.findByText('Harbour & Pine doesn’t offer this right now'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
  });
});

describe('the personal limit', () => {
  test('lowers the available amount once saved', async () => {
    await renderApp({ member: await createWorkerWithWages(), url: '/settings/personal-limit' });

    await typeInField('Limit per pay period', '80.60');
    await pressControl('Save limit');

    expect(await findRow('Available to take now')).toHaveTextContent(/\$80\.60$/);
  });

  test('restores the available amount once removed', async () => {
    const member = await createWorkerWithWages();
    await setPreferences(sharedServer, member, { personalLimitCents: 0 });
    await renderApp({ member, url: '/get-pay' });

    await pressControl('Change personal limit');
    await pressControl('Remove limit');

    expect(await screen.findByRole('button', { name: 'Max, $100.00' })).toBeOnTheScreen();
  });

  test('refuses an amount above the maximum', async () => {
    await renderApp({ member: await createWorkerWithWages(), url: '/settings/personal-limit' });

    await typeInField('Limit per pay period', '1000000.01');
    await pressControl('Save limit');

    expect(
      await screen.findByText('Enter an amount like 200 or 200.50, up to $1,000,000.'),
    ).toBeOnTheScreen();
  });
});
