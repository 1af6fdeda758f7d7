import { randomUUID } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { Webhook } from 'standardwebhooks';
import { DEV_PROJECT_ID, EMULATOR_HOST, emulatorPorts } from '@/dev/emulatorSettings';
import { FUNCTIONS_REGION } from '@/domain/contract';
import type { WebhookRequest } from '@/functions/src/webhooks/receiveWebhook';
import { devServerSettings } from './settings';

const secretByWebhookName = {
  handleCardIssuerEvent: devServerSettings.cardIssuerWebhookSecret,
  handleETransferEvent: devServerSettings.eTransferWebhookSecret,
};
type WebhookName = keyof typeof secretByWebhookName;

interface SigningOptions {
  eventId?: string;
  sentAt?: Date;
}

/** Returns `body` with the headers that the provider of the webhook `name` would send. */
export function signWebhook(
  name: WebhookName,
  body: string,
  { eventId = randomUUID(), sentAt = new Date() }: SigningOptions = {},
): WebhookRequest {
  return {
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': eventId,
      'webhook-timestamp': String(getUnixTime(sentAt)),
      'webhook-signature': new Webhook(secretByWebhookName[name]).sign(eventId, sentAt, body),
    },
  };
}

/** Posts `request` unchanged to the Functions emulator. */
export function sendWebhookRequest(name: WebhookName, request: WebhookRequest): Promise<Response> {
  const origin = `http://${EMULATOR_HOST}:${emulatorPorts.functions}`;
  return fetch(`${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
    method: 'POST',
    ...request,
  });
}

/** Signs `event`, posts it to the Functions emulator and returns the response body. Throws if it is refused. */
export async function postWebhook<Body = unknown>(
  name: WebhookName,
  event: object,
  options?: SigningOptions,
): Promise<Body> {
  const response = await sendWebhookRequest(
    name,
    signWebhook(name, JSON.stringify(event), options),
  );
  if (!response.ok) {
    throw new Error(`${name} returned status ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Body;
}
