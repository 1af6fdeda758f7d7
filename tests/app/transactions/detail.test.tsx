import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { readDeviceStorage, renderApp } from '@/tests/app/support/renderApp';
import { setCardLocked } from '@/tests/fixtures/cards';
import { endOffer } from '@/tests/fixtures/cashback';
import { createTestOffer } from '@/tests/fixtures/offers';
import { recordShift, runPayday } from '@/tests/fixtures/pay';
import {
  createCardholder,
  createPostedPurchase,
  listRowsOfType,
  preparePurchase,
} from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createMemberWithETransfer } from '@/tests/fixtures/transfers';

function renderDetail(member, transactionId) {
  return renderApp({ member, url: `/transactions/${transactionId}` });
}

async function moveToGroceries() {
  await pressControl('Change category: Dining');
  await pressControl('Groceries', 'radio');
  await screen.findByText('Moved to Groceries');
}

test('a changed category applies to the merchant’s later purchases', async () => {
  const member = await createCardholder(sharedServer);
  const purchase = await createPostedPurchase(sharedServer, member.card, 1_840);
  await renderDetail(member, purchase.id);

  await moveToGroceries();
  await screen.findByRole('button', { name: 'Change category: Groceries' });
  const laterPurchase = await createPostedPurchase(sharedServer, member.card, 500);

  expect(await laterPurchase.getRow()).toMatchObject({ category: 'groceries' });
});

test('a refund follows its purchase to the new category', async () => {
  const member = await createCardholder(sharedServer);
  const purchase = await createPostedPurchase(sharedServer, member.card, 1_840);
  await purchase.refund(500);
  await renderDetail(member, purchase.id);

  await moveToGroceries();

  const [refund] = await listRowsOfType(sharedServer, member, 'refund');
  expect(refund.category).toBe('groceries');
});

test('a partner purchase shows its cash back', async () => {
  const member = await createCardholder(sharedServer);
  const offer = await createTestOffer(sharedServer);
  const purchase = await createPostedPurchase(sharedServer, member.card, 1_840, offer.merchant);
  await endOffer(offer);

  await renderDetail(member, purchase.id);

  expect(await screen.findByText('$0.92 cash back on the way')).toBeOnTheScreen();
});

test('a purchase declined by the lock leads to the card', async () => {
  const member = await createCardholder(sharedServer);
  await setCardLocked(sharedServer, member, true);
  const purchase = preparePurchase(sharedServer, member.card);
  await purchase.authorize(1_999);
  const app = await renderDetail(member, purchase.id);
  await screen.findByText('Your card was locked');

  await pressControl('Go to your card');

  await waitFor(() => expect(app.view.getPathname()).toBe('/card'));
});

test('a purchase above the balance leads to the row that covered it', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 2_000 });
  const purchase = preparePurchase(sharedServer, member.card);
  await purchase.authorize(2_000);
  await purchase.capture(2_400);
  await renderDetail(member, purchase.id);

  await pressControl(/^Covered by Sunup/);

  expect(await screen.findByText(/^A charge was \$4.00 more than your balance/)).toBeOnTheScreen();
});

test('wages lead to their pay period', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 0 });
  await recordShift(sharedServer, member);
  await runPayday(sharedServer, member.employer);
  const app = await renderApp({ member, url: '/transactions' });

  await pressControl(/^Wages/);
  await pressControl('See this pay period');

  const expectedUrl = `/earnings?periodStart=${member.employer.openPeriodStart}`;
  await waitFor(() => expect(app.view.getPathnameWithParams()).toBe(expectedUrl));
});

test('an e-Transfer leads to its transfer', async () => {
  const { member, transferId } = await createMemberWithETransfer(sharedServer);
  const app = await renderDetail(member, transferId);

  await pressControl('Track this e-Transfer');

  await waitFor(() => expect(app.view.getPathname()).toBe(`/transfers/${transferId}`));
});

test('sharing gives the merchant, the amount and the status', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const member = await createCardholder(sharedServer);
  const purchase = await createPostedPurchase(sharedServer, member.card, 1_840);
  await renderDetail(member, purchase.id);

  await pressControl('Share');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Café Boréal · Purchase\n$18.40 · Posted\n'),
  });
});

test('a saved row opens after a launch with no network', async () => {
  const member = await createCardholder(sharedServer);
  await preparePurchase(sharedServer, member.card).authorize(4_218);
  const app = await renderApp({ member, url: '/transactions' });
  await waitFor(async () => expect(await readDeviceStorage()).toContain('Café Boréal'));

  app.goOffline();
  await app.restart('/transactions');
  await pressControl(/^Café Boréal/);

  expect(await screen.findByText('$42.18 is on hold')).toBeOnTheScreen();
});

test('the ID of another member’s row is not found', async () => {
  const otherMember = await createCardholder(sharedServer);
  const purchase = await createPostedPurchase(sharedServer, otherMember.card, 1_840);

  await renderDetail(await createCardholder(sharedServer), purchase.id);

  expect(await screen.findByText('We couldn’t find this transaction')).toBeOnTheScreen();
});
