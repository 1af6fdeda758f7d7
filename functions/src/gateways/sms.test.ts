import { startProviderServer } from '@/tests/fixtures/providerServer';
import { createHttpSmsGateway } from './sms';

const message = { to: '+15145550142', body: 'Votre code d’invitation' };

test('posts the recipient and the text under the ID of the message', async () => {
  const { endpoint, requests } = await startProviderServer();

  await createHttpSmsGateway(endpoint).sendSms({ messageId: 'message-1', ...message });

  expect(requests).toEqual([{ messageId: 'message-1', type: 'sms.send', data: message }]);
});
