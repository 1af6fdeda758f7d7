import { startProviderServer } from '@/tests/fixtures/providerServer';
import { createHttpSmsGateway } from './sms';

const message = { to: '+15145550142', body: 'Votre code d’invitation' };

test('posts the recipient and the text', async () => {
  const { endpoint, requests } = await startProviderServer();

  await createHttpSmsGateway(endpoint).sendSms(message);

  expect(requests).toMatchObject([{ type: 'sms.send', data: message }]);
});

test('gives equal messages different IDs, so that the provider sends both', async () => {
  const { endpoint, requests } = await startProviderServer();
  const gateway = createHttpSmsGateway(endpoint);

  await gateway.sendSms(message);
  await gateway.sendSms(message);

  expect(new Set(requests.map(({ messageId }) => messageId)).size).toBe(2);
});
