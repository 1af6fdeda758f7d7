import { screen } from '@testing-library/react-native';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { approveDispute, declineDispute, disputePurchase } from '@/tests/fixtures/disputes';
import { createCardholder, createPostedPurchase } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

/** Creates a member who had $100 and has paid $18.40. */
async function createMemberWithPurchase() {
  const member = await createCardholder(sharedServer);
  const purchase = await createPostedPurchase(sharedServer, member.card, 1_840);
  return { member, purchase, url: `/transactions/${purchase.id}` };
}

async function fillReport() {
  await pressControl('Report a problem');
  await pressControl('I didn’t make this transaction', 'radio');
  await typeInField('Tell us what happened', 'I was at work.');
}

test('a reported purchase is credited once, even if the merchant refunds it later', async () => {
  const { member, purchase, url } = await createMemberWithPurchase();
  await renderApp({ member, url });
  await fillReport();
  await pressControl('Send report');
  await pressControl('Done');
  await screen.findByText('We’re reviewing your report');
  await screen.findByText(/^You reported on/);

  await approveDispute(sharedServer, purchase);
  await screen.findByText('We added $18.40 to your wallet.');
  await purchase.refund(1_840);
  await screen.findByRole('button', { name: /^Credit replaced by refund/ });
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Wallet balance, $100.00' })).toBeOnTheScreen();
});

test('the card can be locked from the confirmation of a report', async () => {
  await renderApp(await createMemberWithPurchase());
  await fillReport();
  await pressControl('Send report');

  await pressControl('Lock card', 'switch');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('the card can be replaced from the confirmation of a report', async () => {
  await renderApp(await createMemberWithPurchase());
  await fillReport();
  await pressControl('Send report');

  await pressControl('Report lost or stolen');
  await pressControl('Block and replace card');

  expect(await screen.findByText('Your new card is on its way')).toBeOnTheScreen();
});

test('an empty report asks for its reason and details', async () => {
  await renderApp(await createMemberWithPurchase());
  await pressControl('Report a problem');

  await pressControl('Send report');

  expect(await screen.findByText('Choose what went wrong.')).toBeOnTheScreen();
  expect(await screen.findByText('Add a few words about what happened.')).toBeOnTheScreen();
});

test('"Keep editing" keeps the typed details', async () => {
  await renderApp(await createMemberWithPurchase());
  await fillReport();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(await screen.findByDisplayValue('I was at work.')).toBeOnTheScreen();
});

test('a declined report shows the reason that support gave', async () => {
  const { member, purchase, url } = await createMemberWithPurchase();
  await disputePurchase(sharedServer, member, purchase);
  await renderApp({ member, url });
  await screen.findByText(/^You reported on/);

  await declineDispute(sharedServer, purchase, 'The purchase was made with your PIN.');

  expect(await screen.findByText('The purchase was made with your PIN.')).toBeOnTheScreen();
});

test('a purchase cannot be reported twice', async () => {
  const { member, purchase, url } = await createMemberWithPurchase();
  await disputePurchase(sharedServer, member, purchase);

  await renderApp({ member, url: `${url}/dispute` });

  expect(await screen.findByText('You’ve already reported this')).toBeOnTheScreen();
});
