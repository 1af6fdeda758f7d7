import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import {
  createMemberWithETransfer,
  getTransfer,
  sendETransferEvent,
} from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';
import { expireETransfers } from './expireETransfers';

let server;
let member;
let transferId;

beforeEach(async () => {
  server = createTestServer({ time: '2027-01-08T17:00:00Z' });
  ({ member, transferId } = await createMemberWithETransfer(server));
  await deliverOutbox(server);
  server.clock.setTime('2027-02-07T17:00:00Z');
});

test('refunds a transfer that is unclaimed after 30 days as expired', async () => {
  await expireETransfers(server);
  await deliverOutbox(server);

  expect(await getTransfer(server, transferId)).toMatchObject({
    status: 'cancelled',
    failureReason: 'expired',
  });
  expect(await getBalanceCents(server, member)).toBe(100_000);
});

test('does not refund after a provider timeout', async () => {
  jest.spyOn(server.eTransfer, 'cancelTransfer').mockRejectedValue(new Error('Request timeout'));

  await expireETransfers(server);
  await deliverOutbox(server);

  expect(await getBalanceCents(server, member)).toBe(75_000);
});

test('skips a transfer one second before it expires', async () => {
  server.clock.setTime('2027-02-07T16:59:59Z');

  expect(await expireETransfers(server)).toEqual({ processedCount: 0, failedCount: 0 });
});

test('skips a completed transfer', async () => {
  await sendETransferEvent(server, { transferId, status: 'completed' });

  expect(await expireETransfers(server)).toEqual({ processedCount: 0, failedCount: 0 });
});

test('skips a transfer that an earlier run processed', async () => {
  await expireETransfers(server);

  expect(await expireETransfers(server)).toEqual({ processedCount: 0, failedCount: 0 });
});
