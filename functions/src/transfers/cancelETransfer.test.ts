import { randomUUID } from 'node:crypto';
import { createTestMember } from '@/tests/fixtures/members';
import { createTestServer, deliverOutbox } from '@/tests/fixtures/testServer';
import {
  createMemberWithETransfer,
  getTransfer,
  requestETransferCancellation,
  sendETransferEvent,
  sendToMember,
} from '@/tests/fixtures/transfers';
import { getBalanceCents } from '@/tests/fixtures/wallets';

let provider;
let server;
let member;
let transferId;

beforeEach(async () => {
  provider = {
    sendTransfer: jest.fn().mockResolvedValue({ status: 'sent' }),
    cancelTransfer: jest.fn().mockResolvedValue({ status: 'cancelled' }),
  };
  server = createTestServer({ eTransfer: provider });
  ({ member, transferId } = await createMemberWithETransfer(server));
});

async function cancelAndDeliver() {
  await requestETransferCancellation(server, member, transferId);
  await deliverOutbox(server);
}

async function getOutcome() {
  const { status } = await getTransfer(server, transferId);
  return { status, balanceCents: await getBalanceCents(server, member) };
}

describe('after the provider has the transfer', () => {
  beforeEach(() => deliverOutbox(server));

  test('records the time of the request', async () => {
    await requestETransferCancellation(server, member, transferId);

    expect(await getTransfer(server, transferId)).toMatchObject({
      status: 'sent',
      cancelRequestedAt: new Date('2027-01-08T17:00:00Z'),
    });
  });

  test('refunds when the provider confirms', async () => {
    await cancelAndDeliver();

    expect(await getOutcome()).toEqual({ status: 'cancelled', balanceCents: 100_000 });
  });

  test('stores no failure reason', async () => {
    await cancelAndDeliver();

    expect(await getTransfer(server, transferId)).toMatchObject({ failureReason: null });
  });

  test('does not refund after a provider timeout', async () => {
    provider.cancelTransfer.mockRejectedValue(new Error('Request timeout'));

    await cancelAndDeliver();

    expect(await getOutcome()).toEqual({ status: 'sent', balanceCents: 75_000 });
  });

  test('asks the provider once after two requests', async () => {
    await requestETransferCancellation(server, member, transferId);

    await cancelAndDeliver();

    expect(provider.cancelTransfer.mock.calls).toEqual([[transferId]]);
  });

  test('completes without a refund if the recipient deposited first', async () => {
    provider.cancelTransfer.mockResolvedValue({ status: 'completed' });

    await cancelAndDeliver();

    expect(await getOutcome()).toEqual({ status: 'completed', balanceCents: 75_000 });
  });

  test.each([
    ['completed', 75_000],
    ['cancelled', 100_000],
  ])('keeps a %s event that arrives during the provider call', async (status, balanceCents) => {
    provider.cancelTransfer.mockImplementation(async () => {
      await sendETransferEvent(server, { transferId, status });
      return { status: 'cancelled' };
    });

    await cancelAndDeliver();

    expect(await getOutcome()).toEqual({ status, balanceCents });
  });
});

describe('before the provider has the transfer', () => {
  test('does not ask the provider while the outcome of the send request is unknown', async () => {
    provider.sendTransfer.mockRejectedValue(new Error('Request timeout'));

    await cancelAndDeliver();

    expect(provider.cancelTransfer).not.toHaveBeenCalled();
    expect(await getOutcome()).toEqual({ status: 'submitted', balanceCents: 75_000 });
  });

  test('cancels once the provider has accepted the transfer', async () => {
    await cancelAndDeliver();

    await deliverOutbox(server);

    expect(await getOutcome()).toEqual({ status: 'cancelled', balanceCents: 100_000 });
  });

  test('refunds once if the provider rejects the transfer', async () => {
    provider.sendTransfer.mockResolvedValue({ status: 'failed' });
    await cancelAndDeliver();

    await deliverOutbox(server);

    expect(await getOutcome()).toEqual({ status: 'failed', balanceCents: 100_000 });
  });
});

test.each(['completed', 'failed', 'cancelled'])('refuses a %s transfer', async (status) => {
  await sendETransferEvent(server, { transferId, status });

  await expect(requestETransferCancellation(server, member, transferId)).rejects.toMatchObject({
    errorCode: 'transfer_final',
  });
});

test('refuses an unknown transfer', async () => {
  await expect(requestETransferCancellation(server, member, randomUUID())).rejects.toMatchObject({
    errorCode: 'transfer_not_found',
  });
});

test('refuses the transfer of another member like an unknown one', async () => {
  const colleague = await createTestMember(server, { employer: member.employer });

  await expect(requestETransferCancellation(server, colleague, transferId)).rejects.toMatchObject({
    errorCode: 'transfer_not_found',
  });
});

test('refuses a member transfer', async () => {
  const response = await sendToMember(server, member, await createTestMember(server));

  await expect(
    requestETransferCancellation(server, member, response.transferId),
  ).rejects.toMatchObject({ errorCode: 'transfer_not_found' });
});
