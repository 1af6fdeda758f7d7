import { startProviderServer } from '@/tests/fixtures/providerServer';
import { postSignedRequest } from './signedHttpClient';

const request = { messageId: 'message-1', type: 'card.order', data: { name: 'Zoé Côté' } };

test('signs a request so that the provider can verify it', async () => {
  const { endpoint, requests } = await startProviderServer();

  await postSignedRequest(endpoint, request);

  expect(requests).toEqual([
    { messageId: 'message-1', type: 'card.order', data: { name: 'Zoé Côté' } },
  ]);
});

test('throws when the provider has a different secret', async () => {
  const { endpoint } = await startProviderServer();
  const secret = `whsec_${Buffer.from('a-different-provider-secret').toString('base64')}`;

  await expect(postSignedRequest({ ...endpoint, secret }, request)).rejects.toThrow('status 401');
});

test('omits the response body, which may quote the request, from the error', async () => {
  const { endpoint } = await startProviderServer({ status: 503, body: request });

  await expect(postSignedRequest(endpoint, request)).rejects.toEqual(
    new Error('Provider answered card.order with HTTP status 503'),
  );
});

test('does not follow a redirect', async () => {
  const target = await startProviderServer();
  const { endpoint } = await startProviderServer({
    status: 307,
    headers: { location: target.endpoint.url },
  });

  await expect(postSignedRequest(endpoint, request)).rejects.toThrow('fetch failed');
  expect(target.requests).toEqual([]);
});
