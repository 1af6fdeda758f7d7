import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { earnCashback, endOffer } from '@/tests/fixtures/cashback';
import { createTestOffer } from '@/tests/fixtures/offers';
import { createCardholder, createPostedPurchase } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

let offer;

beforeEach(async () => {
  offer = await createTestOffer(sharedServer, { brand: `Brand ${randomUUID()}`, ratePct: 2.5 });
});

// Every member of the shared project sees an active offer.
afterEach(() => endOffer(offer));

/** Opens Rewards for a member who has earned $1.00 from `offer`. */
async function openRewards() {
  const member = await createCardholder(sharedServer);
  await earnCashback(member.card, 4_000, offer.merchant);
  await renderApp({ member, url: '/rewards' });
  await screen.findByText('$1.00 earned');
  return member;
}

test('a brand shows its rate, the cash back earned and the cash back on its way', async () => {
  const member = await openRewards();

  await createPostedPurchase(sharedServer, member.card, 2_000, offer.merchant);

  const label = `${offer.brand}, 2.5% cash back, $1.00 earned, $0.50 on the way`;
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a brand’s sheet says when its cash back arrives', async () => {
  await openRewards();

  await pressControl(new RegExp(offer.brand));

  expect(await screen.findByText(/7 days after the purchase is final/)).toBeOnTheScreen();
});

test('cash back from an ended offer stays in the total and under its brand', async () => {
  await openRewards();

  await endOffer(offer);

  expect(await screen.findByLabelText(`${offer.brand}, $1.00 earned`)).toBeOnTheScreen();
  expect(screen.getByText('$1.00')).toBeOnTheScreen();
});
