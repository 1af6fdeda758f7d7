import { screen } from '@testing-library/react-native';
import { findRow, pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestWorker, recordShift, sendDeposit } from '@/tests/fixtures/pay';
import {
  createWorkerWithCarryover,
  createWorkerWithWages,
  getPastDate,
  recordCorrectedShift,
} from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';

test('a new member has only the current period', async () => {
  await renderApp({ member: await createTestWorker(sharedServer), url: '/earnings' });

  await screen.findByText('No shifts yet this period');

  expect(screen.getByRole('button', { name: 'Previous period' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('the chart has a text equivalent', async () => {
  const member = await createWorkerWithWages();
  await recordShift(sharedServer, member, { grossCents: 14_000, status: 'recorded' });

  await renderApp({ member, url: '/earnings' });

  expect(
    await screen.findByLabelText(/^Wages by day.*\$200\.00\..*\$140\.00 waiting for approval\.$/),
  ).toBeOnTheScreen();
});

test('tips and bonuses are totalled apart from wages', async () => {
  const member = await createWorkerWithWages();
  await sendDeposit(sharedServer, member, { kind: 'tip', amountCents: 3_500 });
  await sendDeposit(sharedServer, member, { kind: 'bonus', amountCents: 5_000 });

  await renderApp({ member, url: '/earnings' });

  expect(await findRow('Tips and extras')).toHaveTextContent('Tips and extras$85.00');
});

test.each([
  [16_000, 'Corrected from $200.00'],
  [0, 'Cancelled by your employer'],
])('a shift changed to %d cents says "%s"', async (grossCents, expected) => {
  const member = await createTestWorker(sharedServer);
  await recordCorrectedShift(sharedServer, member, grossCents);

  await renderApp({ member, url: '/earnings' });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a late shift has its own line in the payday that pays it', async () => {
  const member = await createWorkerWithWages();
  await recordShift(sharedServer, member, { date: getPastDate(20), grossCents: 12_000 });

  await renderApp({ member, url: '/earnings' });

  expect(await findRow('Wages from earlier periods')).toHaveTextContent(/\+\$120\.00$/);
});

test('a link to a paid period shows its deductions and carry-over', async () => {
  const member = await createWorkerWithCarryover();

  await renderApp({ member, url: `/earnings?periodStart=${member.employer.openPeriodStart}` });

  expect(await findRow('Tax and other deductions')).toHaveTextContent(/−\$130\.00$/);
  expect(await findRow('Carried to next payday')).toHaveTextContent(/\+\$30\.00$/);
});

test('an advance opens its receipt', async () => {
  await renderApp({
    member: await createWorkerWithWages({ advancedCents: 4_000 }),
    url: '/earnings',
  });

  await pressControl(/^Early pay, .* to be deducted/);

  expect(await screen.findByText('Not deducted yet')).toBeOnTheScreen();
});

test('offline, the next payday shows from the saved totals', async () => {
  const app = await renderApp({ member: await createWorkerWithWages({ advancedCents: 4_000 }) });
  await screen.findByText('$60.00');
  app.goOffline();

  await pressControl('Earnings', 'tab');

  expect(await findRow('Left for payday')).toHaveTextContent('Left for payday$160.00');
});

test('offline, the approved wages show without their hours', async () => {
  const app = await renderApp({ member: await createWorkerWithWages() });
  await screen.findByText('$100.00');
  app.goOffline();

  await pressControl('Earnings', 'tab');

  expect(await findRow('Approved wages')).toHaveTextContent('Approved wages$200.00');
});
