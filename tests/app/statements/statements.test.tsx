import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { createTestMember } from '@/tests/fixtures/members';
import {
  createCardholder,
  createPostedPurchase,
  preparePurchase,
  testMerchants,
} from '@/tests/fixtures/purchases';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { getServerMonthsAgo } from '@/tests/fixtures/statements';
import { creditWallet } from '@/tests/fixtures/wallets';

async function openCurrentStatement(member, device) {
  const app = await renderApp({ member, device, url: '/statements' });
  await pressControl(/In progress$/);
  return app;
}

async function expectLines(...labels) {
  for (const label of labels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

test('each closing balance is the opening balance of the next month', async () => {
  const member = await createTestMember(getServerMonthsAgo(2), { balanceCents: 5_000 });
  await creditWallet(getServerMonthsAgo(1), member, 3_500);
  await creditWallet(sharedServer, member, 1_000);

  await openCurrentStatement(member);
  await expectLines('Opening balance, $85.00', 'Balance so far, $95.00');
  await pressControl('Previous period');
  await expectLines('Opening balance, $50.00', 'Closing balance, $85.00');
  await pressControl('Previous period');
  await expectLines('Opening balance, $0.00', 'Closing balance, $50.00');
});

test('the released part of a hold has its own line', async () => {
  const member = await createCardholder(sharedServer);
  const purchase = preparePurchase(sharedServer, member.card);
  await purchase.authorize(10_000);
  await purchase.capture(4_200);

  await openCurrentStatement(member);

  await expectLines(/Amount returned, \+\$58\.00/);
});

test('the names of the member and the merchant stay text in the PDF', async () => {
  const member = await createCardholder(sharedServer, { displayName: '<i>Maya</i>' });
  await createPostedPurchase(sharedServer, member.card, 540, {
    ...testMerchants.cafe,
    name: '<u>Café</u>',
  });
  const { sharedDocuments } = (await openCurrentStatement(member)).device.fileSharing;

  await pressControl('Share PDF');

  await waitFor(() => expect(sharedDocuments).toHaveLength(1));
  expect(sharedDocuments[0].html).toContain('&#60;i&#62;Maya&#60;/i&#62;');
  expect(sharedDocuments[0].html).toContain('&#60;u&#62;Café&#60;/u&#62;');
});

test('a failure to create the PDF is shown', async () => {
  const fileSharing = { sharePdf: () => Promise.reject(new Error('No space left on device')) };
  await openCurrentStatement(await createTestMember(sharedServer), { fileSharing });

  await pressControl('Share PDF');

  expect(await screen.findByText('We couldn’t open sharing. Try again.')).toBeOnTheScreen();
});
