import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { transactions } from '@/domain/transactions/transaction';
import { expirePasswordEntry } from '@/tests/app/security/passwordEntry';
import { pressControl, typeInField } from '@/tests/app/support/interactions';
import { renderApp } from '@/tests/app/support/renderApp';
import { listMemberDocuments } from '@/tests/fixtures/documents';
import { createTestMember, generateEmail } from '@/tests/fixtures/members';
import { sharedServer } from '@/tests/fixtures/sharedServer';
import { createSenderAndRecipient, sendToMember } from '@/tests/fixtures/transfers';
import { setPhoneWindow } from '@/tests/support/setPhoneWindow';
import { lookUpMember, pressDigits, renderMemberTransferReview } from './sendInteractions';

/** Opens the keypad through a recent recipient, for a member who has $30 left. */
async function renderKeypad() {
  const { sender, recipient } = await createSenderAndRecipient(sharedServer);
  await sendToMember(sharedServer, sender, recipient);
  await renderApp({ member: sender, url: '/send' });
  await pressControl('Daniel O.');
  return { recipient };
}

test('looking up one’s own contact is refused', async () => {
  const member = await createTestMember(sharedServer);
  await renderApp({ member, url: '/send' });

  await lookUpMember(member.contact);

  expect(await screen.findByText(/^That’s you\./)).toBeOnTheScreen();
});

test('a contact who is not a member carries over to an e-Transfer', async () => {
  const contact = generateEmail();
  await renderApp({ member: await createTestMember(sharedServer), url: '/send' });
  await lookUpMember(contact);

  await pressControl('Use e-Transfer');

  await screen.findByLabelText('Security question');
  expect(await screen.findByLabelText('Their mobile number or email')).toHaveDisplayValue(contact);
});

test('an amount above the balance cannot be reviewed', async () => {
  await renderKeypad();

  await pressDigits('31');

  expect(await screen.findByText('You have only $30.00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
});

test('a note reaches a recent recipient with the money', async () => {
  const { recipient } = await renderKeypad();
  await pressDigits('7');
  await pressControl('Add a note');
  await typeInField('Note', 'Taxi\nhome');
  await pressControl('Done');
  await pressControl('Review');

  await pressControl('Send $7.00');

  await screen.findByText('sent to Daniel O.');
  const rows = await listMemberDocuments(sharedServer, transactions, recipient, {
    amountCents: 700,
  });
  expect(rows).toMatchObject([{ note: 'Taxi home' }]);
});

test('the recipient and the amount survive the review and a change of tab', async () => {
  await renderMemberTransferReview();

  await pressControl('Edit');
  await pressControl('e-Transfer', 'tab');
  await pressControl('Sunup member', 'tab');

  expect(screen.getByText('Daniel O.')).toBeOnTheScreen();
  expect(screen.getByText('$20')).toBeOnTheScreen();
});

test.each([1, 2])('the recipient can be changed at a font scale of %d', async (fontScale) => {
  setPhoneWindow({ fontScale });
  await renderKeypad();

  await pressControl('Change recipient');

  expect(await screen.findByLabelText('Their mobile number or email')).toBeOnTheScreen();
});

test('a transfer can be sent in large text', async () => {
  setPhoneWindow({ fontScale: 2 });
  await renderMemberTransferReview();

  await pressControl('Send $20.00');

  expect(await screen.findByText('sent to Daniel O.')).toBeOnTheScreen();
});

test('leaving with a typed amount asks first', async () => {
  await renderKeypad();
  await pressDigits('5');

  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen();
});

test('a balance that dropped during the review is refused with the new amount', async () => {
  const { sender, recipient } = await renderMemberTransferReview();
  await screen.findByText('Review your transfer');
  await sendToMember(sharedServer, sender, recipient, { amountCents: 4_500 });

  await pressControl('Send $20.00');

  expect(await screen.findByText('You have only $5.00.')).toBeOnTheScreen();
});

test('with biometric unlock off, the transfer waits for the password', async () => {
  const { app, sender } = await renderMemberTransferReview();
  expirePasswordEntry();
  await pressControl('Send $20.00');
  await typeInField('Password', sender.password);
  expect(app.network.calls).not.toContain('memberTransfer');

  await pressControl('Send $20.00');

  expect(await screen.findByText('sent to Daniel O.')).toBeOnTheScreen();
});

test('closing the receipt leads to Home, not to the review', async () => {
  await renderMemberTransferReview();
  await pressControl('Send $20.00');
  await screen.findByText('sent to Daniel O.');

  await pressControl('Close');

  expect(await screen.findByLabelText('Wallet balance, $30.00')).toBeOnTheScreen();
});

test('a shared receipt has only the details of the transfer', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { sender, recipient } = await createSenderAndRecipient(sharedServer);
  const { transferId } = await sendToMember(sharedServer, sender, recipient, { note: 'Taxi' });
  await renderApp({ member: sender, url: `/transfers/${transferId}` });

  await pressControl('Share receipt');

  expect(share.mock.lastCall[0].message.split('\n')).toEqual([
    'Sunup transfer',
    '$20.00 to Daniel O.',
    expect.stringMatching(/,\s\d{4} at /),
    'Note: Taxi',
    'Status: Delivered',
    expect.stringMatching(/^Reference: \w{4}-\w{4}$/),
  ]);
});

test('a link to the transfer of another member shows that it was not found', async () => {
  const { sender, recipient } = await createSenderAndRecipient(sharedServer);
  const { transferId } = await sendToMember(sharedServer, sender, recipient);

  await renderApp({ member: recipient, url: `/transfers/${transferId}` });

  expect(await screen.findByText('We couldn’t find this transfer')).toBeOnTheScreen();
});
