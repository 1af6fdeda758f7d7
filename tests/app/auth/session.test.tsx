import { screen } from '@testing-library/react-native';
import { createTestMember } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { creditWallet } from '@/tests/fixtures/wallets';
import { submitSignInForm } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';

test('the session survives a restart', async () => {
  const member = await createTestMember(sharedServer, { balanceCents: 5_000 });
  const app = await renderApp({ url: '/sign-in' });
  await submitSignInForm(member);
  await screen.findByText('$50.00');

  await app.restart();
  await creditWallet(sharedServer, member, 3_500);

  expect(await screen.findByText('$85.00')).toBeOnTheScreen();
});
