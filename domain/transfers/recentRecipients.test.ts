import { listRecentRecipients } from './recentRecipients';

function buildETransfer(recipient, fields = {}) {
  return {
    kind: 'etransfer',
    recipient,
    recipientName: 'Priya Nair',
    failureReason: null,
    ...fields,
  };
}

test('lists a recipient once, with the details of the latest transfer', () => {
  const transfers = [
    buildETransfer('priya@example.com', { securityQuestion: 'New question?' }),
    buildETransfer('priya@example.com', { securityQuestion: 'Old question?' }),
  ];

  expect(listRecentRecipients(transfers)).toMatchObject([{ securityQuestion: 'New question?' }]);
});

test('keeps the five most recent recipients', () => {
  const transfers = [...'abcdef'].map((recipient) => buildETransfer(recipient));

  expect(listRecentRecipients(transfers).map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('leaves out a contact that the provider could not reach', () => {
  const transfers = [
    buildETransfer('pirya@example.com', { failureReason: 'recipient_unreachable' }),
  ];

  expect(listRecentRecipients(transfers)).toEqual([]);
});
