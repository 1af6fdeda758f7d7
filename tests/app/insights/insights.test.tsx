import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createBudget } from '@/tests/fixtures/budgets';
import { createEstablishedCardholder, getServerDaysAgo } from '@/tests/fixtures/history';
import { createPostedPurchase, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { submitETransfer } from '@/tests/fixtures/transfers';

const url = '/insights';

test('this week is compared with the same days of last week', async () => {
  const member = await createEstablishedCardholder();
  await createPostedPurchase(getServerDaysAgo(7), member.card, 5_000);
  await createPostedPurchase(sharedServer, member.card, 1_880);

  await renderApp({ member, url });

  expect(await screen.findByText('$31.20 less than this time last week')).toBeOnTheScreen();
  expect(screen.getByText(/^\$50\.00 spent /)).toBeOnTheScreen();
});

test('an earlier month shows its own spending', async () => {
  const member = await createEstablishedCardholder();
  await createPostedPurchase(getServerDaysAgo(new Date().getDate()), member.card, 5_000);
  await renderApp({ member, url });

  await pressControl('Monthly', 'tab');
  await pressControl('Previous period');

  expect(await screen.findByText('$50.00 more than the month before')).toBeOnTheScreen();
});

test('a tap on a slice opens only the transactions of its category', async () => {
  const member = await createEstablishedCardholder();
  await createPostedPurchase(sharedServer, member.card, 6_000, testMerchants.grocery);
  await createPostedPurchase(sharedServer, member.card, 4_000, testMerchants.cafe);
  await renderApp({ member, url });
  await screen.findByRole('img', { name: /Dining/ });

  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 10, y: 108 }]));

  expect(await screen.findByText('Café Boréal')).toBeOnTheScreen();
  expect(screen.queryByText('Northfield Market')).toBeNull();
});

test('transfers have their own line and no slice', async () => {
  const member = await createEstablishedCardholder();
  await submitETransfer(sharedServer, member);

  await renderApp({ member, url });

  await screen.findByRole('button', { name: 'Transfers sent, Not counted as spending, $250.00' });
  expect(screen.queryByTestId('chart-slice')).toBeNull();
});

describe('a budget', () => {
  async function renderWithDiningBudget() {
    const member = await createEstablishedCardholder();
    await createPostedPurchase(sharedServer, member.card, 4_500);
    await createBudget(sharedServer, member, 'dining', 5_000);
    await renderApp({ member, url });
    return member;
  }

  test('can be added for a category with no spending', async () => {
    await renderApp({ member: await createEstablishedCardholder(), url });

    await pressControl('Add a budget');
    await pressControl('Travel');
    await typeInField('Limit per week', '80.60');
    await pressControl('Save budget');

    expect(await screen.findByText('$80.60 left of $80.60 budget')).toBeOnTheScreen();
  });

  test('goes from nearly reached to exceeded as a purchase arrives', async () => {
    const member = await renderWithDiningBudget();
    await screen.findByText('Only $5.00 left of $50 budget');

    await createPostedPurchase(sharedServer, member.card, 1_690);

    expect(await screen.findByText('$11.90 over $50 budget')).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    await renderWithDiningBudget();

    await pressControl(/^Dining,/);
    await pressControl('Edit budget');
    await typeInField('Limit per week', '150');
    await pressControl('Save budget');

    expect(await screen.findByText('$105.00 left of $150 budget')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderWithDiningBudget();

    await pressControl(/^Dining,/);
    await pressControl('Edit budget');
    await pressControl('Remove budget');

    expect(await screen.findByRole('button', { name: 'Set a budget' })).toBeOnTheScreen();
  });
});
