import { screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createPostedPurchases } from '@/tests/fixtures/history';
import { createCardholder, testMerchants } from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';

test('check 11, Insights: three categories this week show three slices with their totals', async () => {
  const member = await createCardholder(sharedServer);
  await createPostedPurchases(sharedServer, member.card, [
    [testMerchants.grocery, 4_218],
    [testMerchants.bakery, 782],
    [testMerchants.cafe, 2_625],
    [testMerchants.transit, 375],
  ]);
  await renderApp({ member });

  await pressControl('Insights');

  await screen.findByRole('img', {
    name: 'Spending by category: Groceries $50.00 (63%), Dining $26.25 (33%), Transport $3.75 (5%)',
  });
  expect(screen.getByRole('tab', { name: 'Weekly' })).toBeSelected();
  expect(screen.getAllByTestId('chart-slice')).toHaveLength(3);
  expect(screen.getByText('$80.00')).toBeOnTheScreen();
});
