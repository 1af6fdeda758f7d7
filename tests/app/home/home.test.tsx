import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createInactiveCard, submitActivationCode } from '@/tests/fixtures/cards';
import { createTestMember } from '@/tests/fixtures/members';
import { sendDeposit } from '@/tests/fixtures/pay';
import {
  createWorkerAwaitingPayday,
  createWorkerWithOverduePay,
  createWorkerWithWages,
} from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';

test('lists the five latest transactions, newest first', async () => {
  const member = await createTestMember(sharedServer);
  for (const amountCents of [100, 200, 300, 400, 500, 600]) {
    await sendDeposit(sharedServer, member, { amountCents });
  }

  await renderApp({ member });

  const amounts = await screen.findAllByText(/^\+\$/);
  expect(amounts.map(({ props }) => props.children)).toEqual([
    '+$6.00',
    '+$5.00',
    '+$4.00',
    '+$3.00',
    '+$2.00',
  ]);
});

test('keeps the balance hidden after a restart', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  const app = await renderApp({ member });

  await pressControl('Wallet balance, $50.00');
  await app.restart();

  expect(await screen.findByLabelText('Wallet balance, Amount hidden')).toBeOnTheScreen();
  expect(screen.queryByText('$50.00')).toBeNull();
});

test('hides the amounts of the latest transactions with the balance', async () => {
  await renderApp({ member: await createTestMember(sharedServer, { balanceCents: 5_000 }) });
  await screen.findByText('+$50.00');

  await pressControl('Wallet balance, $50.00');

  expect(screen.queryByText('+$50.00')).toBeNull();
});

test('counts the days to payday', async () => {
  await renderApp({ member: await createWorkerWithWages() });

  expect(await screen.findByText('in 7 days')).toBeOnTheScreen();
});

test('opens an ended period from its pay on the way', async () => {
  await renderApp({ member: await createWorkerAwaitingPayday() });

  await pressControl(/^Pay on its way, .* \$200\.00/);

  expect(await screen.findByText(/^On its way/)).toBeOnTheScreen();
});

test('says what an overdue payday is waiting for', async () => {
  await renderApp({ member: await createWorkerWithOverduePay() });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /pay is delayedIt arrives as soon as Harbour & Pine finishes payroll/,
  );
});

test('explains why Get pay is disabled offline', async () => {
  const app = await renderApp({ member: await createWorkerWithWages() });
  await screen.findByText('$100.00');

  app.goOffline();

  expect(await screen.findByText('Reconnect to get pay or send money.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get pay' })).toBeDisabled();
});

test('shows the card reminder until the card is activated', async () => {
  const member = await createTestMember(sharedServer);
  const { activationCode } = await createInactiveCard(sharedServer, member);
  await renderApp({ member });
  await screen.findByText('Activate your card');

  await submitActivationCode(sharedServer, member, activationCode);

  await waitFor(() => expect(screen.queryByText('Activate your card')).not.toBeOnTheScreen());
});
