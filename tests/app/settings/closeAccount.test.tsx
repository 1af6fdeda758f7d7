import { screen, waitFor } from '@testing-library/react-native';
import { members } from '@/domain/members/member';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { endOffer } from '@/tests/fixtures/cashback';
import { disputePurchase } from '@/tests/fixtures/disputes';
import { createTestOffer } from '@/tests/fixtures/offers';
import { recordShift } from '@/tests/fixtures/pay';
import {
  createCardholder,
  createPostedPurchase,
  preparePurchase,
} from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

function openCloseAccount(member) {
  return renderApp({ member, url: '/settings/close-account' });
}

async function confirmClosure() {
  await pressControl('Close my account');
  await pressControl('Yes, close it');
}

async function expectBlockerLink(app, { title, linkLabel, expectedPath }) {
  await screen.findByText(title);
  expect(screen.queryByText('Close my account')).toBeNull();
  await pressControl(linkLabel);
  await waitFor(() => expect(app.view.getPathname()).toBe(expectedPath));
}

test('a balance leads to Send', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 5_000 });

  const app = await openCloseAccount(member);

  await expectBlockerLink(app, {
    title: 'You still have $50.00',
    linkLabel: 'Send money',
    expectedPath: '/send',
  });
});

test('a shortfall leads to Help', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 0 });
  await preparePurchase(sharedServer, member.card).capture(500);

  const app = await openCloseAccount(member);

  await expectBlockerLink(app, {
    title: '$5.00 is still to be repaid',
    linkLabel: 'Chat with us',
    expectedPath: '/help',
  });
});

test('a pending purchase leads to Transactions', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 2_000 });
  await preparePurchase(sharedServer, member.card).authorize(2_000);
  const app = await openCloseAccount(member);

  await confirmClosure();

  await expectBlockerLink(app, {
    title: 'A transaction is still pending',
    linkLabel: 'See transactions',
    expectedPath: '/transactions',
  });
});

test('unsettled pay leads to Earnings', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 0 });
  await recordShift(sharedServer, member);
  const app = await openCloseAccount(member);

  await confirmClosure();

  await expectBlockerLink(app, {
    title: 'You still have a payday coming',
    linkLabel: 'See your earnings',
    expectedPath: '/earnings',
  });
});

test('an open dispute leads to Help', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 2_000 });
  const purchase = await createPostedPurchase(sharedServer, member.card, 2_000);
  await disputePurchase(sharedServer, member, purchase);
  const app = await openCloseAccount(member);

  await confirmClosure();

  await expectBlockerLink(app, {
    title: 'We’re reviewing a purchase you reported',
    linkLabel: 'Chat with us',
    expectedPath: '/help',
  });
});

test('cash back that has not posted leads to Rewards', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 2_000 });
  const offer = await createTestOffer(sharedServer, { brand: 'Lakeside Bakery' });
  await createPostedPurchase(sharedServer, member.card, 2_000, offer.merchant);
  await endOffer(offer);
  const app = await openCloseAccount(member);

  await confirmClosure();

  await expectBlockerLink(app, {
    title: 'Cash back is on its way',
    linkLabel: 'See rewards',
    expectedPath: '/rewards',
  });
});

test('an empty account closes', async () => {
  const member = await createCardholder(sharedServer, { balanceCents: 0 });
  await openCloseAccount(member);

  await confirmClosure();

  expect(await screen.findByText('Your account is closed')).toBeOnTheScreen();
  expect((await sharedServer.database.getDocument(members, member.id)).status).toBe('closed');
});
