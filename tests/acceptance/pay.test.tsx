import { screen } from '@testing-library/react-native';
import { findRow, pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { runPayday } from '@/tests/fixtures/pay';
import { createWorkerWithWages } from '@/tests/fixtures/payHistory';
import { sharedServer } from '@/tests/fixtures/sharedServer';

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
    await screen.findByLabelText(/^Early pay, .* deducted on payday, \+\$40\.00$/),
  ).toBeOnTheScreen();
});
