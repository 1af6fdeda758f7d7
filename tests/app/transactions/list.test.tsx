import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addWalletHistory } from '@/benchmarks/support/walletHistory';
import { addCalendarDays, getLocalDate } from '@/domain/calendar';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createEstablishedCardholder, getServerDaysAgo } from '@/tests/fixtures/history';
import { createTestMember } from '@/tests/fixtures/members';
import { createPostedPurchase, preparePurchase, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

const url = '/transactions';

/** Creates a member whose first page of history holds only today's tips. */
async function createMemberWithFullFirstPage() {
  const member = await createEstablishedCardholder();
  await addWalletHistory(sharedServer, member, 30);
  return member;
}

// FlashList recycles its views, so their order in the tree is not the order on the screen.
function listAmounts() {
  return screen
    .getAllByText(/^[+−]?\$[\d,.]+$/)
    .map(({ children }) => children.join(''))
    .sort();
}

function expectAmounts(expectedAmounts) {
  return waitFor(() => expect(listAmounts()).toEqual([...expectedAmounts].sort()));
}

test('a member without history is led to Earnings', async () => {
  const app = await renderApp({ member: await createTestMember(sharedServer), url });

  await pressControl('See your earnings');

  await waitFor(() => expect(app.view.getPathname()).toBe('/earnings'));
});

test('a $20 authorization captured at $24 becomes one row of $24', async () => {
  const member = await createEstablishedCardholder();
  const purchase = preparePurchase(sharedServer, member.card);
  await renderApp({ member, url });
  await screen.findByText('+$1,000.00');

  await purchase.authorize(2_000);
  await screen.findByRole('button', { name: 'Café Boréal, Dining, −$20.00, Pending' });
  await purchase.capture(2_400);

  await expectAmounts(['−$24.00', '+$1,000.00']);
});

test('a type chip finds a row beyond the first page', async () => {
  const member = await createMemberWithFullFirstPage();
  await createPostedPurchase(getServerDaysAgo(60), member.card, 1_840);
  await renderApp({ member, url });

  await pressControl('Purchases');

  await expectAmounts(['−$18.40']);
});

test('the type, category, status and date filters combine', async () => {
  const member = await createMemberWithFullFirstPage();
  await createPostedPurchase(getServerDaysAgo(3), member.card, 100);
  await createPostedPurchase(getServerDaysAgo(7), member.card, 200);
  await createPostedPurchase(getServerDaysAgo(3), member.card, 300, testMerchants.grocery);
  await preparePurchase(getServerDaysAgo(3), member.card).authorize(400);
  await renderApp({ member, url });

  for (const name of ['Filters', 'Purchases', 'Dining', 'Posted', 'Last 7 days', 'Show results']) {
    await pressControl(name);
  }

  await expectAmounts(['−$1.00']);
});

test('a custom range includes its first and last days', async () => {
  const member = await createEstablishedCardholder();
  for (const dayCount of [40, 41, 42, 43]) {
    await createPostedPurchase(getServerDaysAgo(dayCount), member.card, dayCount * 100);
  }
  await renderApp({ member, url });

  await pressControl('Filters');
  await pressControl('Choose dates');
  await pressControl(/^From,/);
  await typeInField('YYYY-MM-DD', addCalendarDays(getLocalDate(new Date()), -42));
  await pressControl(/^To,/);
  await typeInField('YYYY-MM-DD', addCalendarDays(getLocalDate(new Date()), -41));
  await pressControl('Show results');

  await expectAmounts(['−$41.00', '−$42.00']);
});

test('removing a filter that matches nothing shows the history again', async () => {
  await renderApp({ member: await createEstablishedCardholder(), url });
  await pressControl('Filters');
  await pressControl('Declined');
  await pressControl('Show results');
  await screen.findByText('No matches');

  await pressControl('Remove filter: Declined');

  await expectAmounts(['+$1,000.00']);
});

test('search matches the start of a name beyond the first page, without case or accents', async () => {
  const member = await createMemberWithFullFirstPage();
  await createPostedPurchase(getServerDaysAgo(60), member.card, 1_840);
  await createPostedPurchase(getServerDaysAgo(60), member.card, 375, testMerchants.transit);
  await renderApp({ member, url });

  await typeInField('Search by name', 'CAFE bo');

  await expectAmounts(['−$18.40']);
});

test('scrolling to the end of the first page loads older rows', async () => {
  await renderApp({ member: await createMemberWithFullFirstPage(), url });

  fireEvent.scroll(await screen.findByText('Today'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1_200 },
      contentSize: { width: 390, height: 2_044 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  expect(await screen.findByText('+$1,000.00')).toBeOnTheScreen();
});
