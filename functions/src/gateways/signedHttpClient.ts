import { Webhook } from 'standardwebhooks';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ProviderEndpoint {
  url: string;
  /** The provider's `whsec_` secret. */
  secret: string;
}

interface ProviderRequest {
  /** Sent as `webhook-id`. The provider answers a repeated ID with its first response. */
  messageId: string;
  type: string;
  data: object;
}

/**
 * Posts a request signed to the Standard Webhooks specification and returns the response body. It
 * throws after a timeout or a status other than 2xx; the provider may still have acted on it.
 */
export async function postSignedRequest(
  endpoint: ProviderEndpoint,
  { messageId, type, data }: ProviderRequest,
): Promise<string> {
  const body = JSON.stringify({ type, data });
  const sentAt = new Date();
  const response = await fetch(endpoint.url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(endpoint.secret).sign(messageId, sentAt, body),
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // fetch keeps the connection open until the body has been read.
  const responseBody = await response.text();
  if (!response.ok) {
    throw new Error(`Provider answered ${type} with HTTP status ${response.status}`);
  }
  return responseBody;
}
