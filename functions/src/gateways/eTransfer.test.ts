import { startProviderServer } from '@/tests/fixtures/providerServer';
import { createHttpETransferGateway } from './eTransfer';

const order = {
  transferId: 'transfer-1',
  senderName: 'Maya Tremblay',
  recipientName: 'Priya Nair',
  contact: 'priya@example.com',
  amountCents: 25_000,
  securityQuestion: "Nom de l'école?",
  securityAnswer: 'Laurière',
};

async function connectGateway(response) {
  const { endpoint, requests } = await startProviderServer(response);
  return { gateway: createHttpETransferGateway(endpoint), requests };
}

test('posts a signed order whose message ID derives from the transfer ID', async () => {
  const { gateway, requests } = await connectGateway({ body: { status: 'sent' } });

  await gateway.sendTransfer(order);

  expect(requests).toEqual([{ messageId: 'send-transfer-1', type: 'etransfer.send', data: order }]);
});

test('returns a rejection with its reason', async () => {
  const { gateway } = await connectGateway({
    body: { status: 'failed', reason: 'recipient_unreachable' },
  });

  expect(await gateway.sendTransfer(order)).toEqual({
    status: 'failed',
    reason: 'recipient_unreachable',
  });
});

test('throws on an HTTP error, whatever its body says', async () => {
  const { gateway } = await connectGateway({ status: 503, body: { status: 'failed' } });

  await expect(gateway.sendTransfer(order)).rejects.toThrow('HTTP status 503');
});

test('throws on an unknown status', async () => {
  const { gateway } = await connectGateway({ body: { status: 'queued' } });

  await expect(gateway.sendTransfer(order)).rejects.toThrow('invalid_enum_value');
});

test('posts a cancellation with a message ID of its own', async () => {
  const { gateway, requests } = await connectGateway({ body: { status: 'cancelled' } });

  await gateway.cancelTransfer('transfer-1');

  expect(requests).toEqual([
    {
      messageId: 'cancel-transfer-1',
      type: 'etransfer.cancel',
      data: { transferId: 'transfer-1' },
    },
  ]);
});

test('throws if the answer to a cancellation is not a final status', async () => {
  const { gateway } = await connectGateway({ body: { status: 'sent' } });

  await expect(gateway.cancelTransfer('transfer-1')).rejects.toThrow('invalid_enum_value');
});
