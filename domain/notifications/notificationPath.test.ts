import { getNotificationPath } from './notificationPath';

test.each([
  [{ kind: 'pay_available' }, '/get-pay'],
  [{ kind: 'payday', payPeriodStart: '2026-12-28' }, '/earnings?periodStart=2026-12-28'],
  [{ kind: 'etransfer_outcome', transferId: 'transfer-1' }, '/transfers/transfer-1'],
  [{ kind: 'support_reply' }, '/help?tab=chat'],
  [{ kind: 'decline', transactionId: 'row-1' }, '/transactions/row-1'],
])('%j opens %s', (event, expectedPath) => {
  expect(getNotificationPath(event)).toBe(expectedPath);
});
