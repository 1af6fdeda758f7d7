import { markRequestConfirming, usePendingRequestStore } from './pendingRequestStore';

test.each([
  ['sending', 'confirming'],
  ['interrupted', 'interrupted'],
  ['completed', 'completed'],
  ['cancelled', 'cancelled'],
])('a failed attempt leaves a %s request %s', async (status, expectedStatus) => {
  const request = { idempotencyKey: 'key-1', name: 'createAdvance', status };
  await usePendingRequestStore.setState({ requests: [request] });

  await markRequestConfirming('key-1');

  expect(usePendingRequestStore.getState().requests).toMatchObject([{ status: expectedStatus }]);
});
