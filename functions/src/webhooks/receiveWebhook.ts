import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { RefusalError } from '@/domain/errors';
import { externalIdSchema } from '@/domain/text';
import { toHttpsError, toRefusal } from '../callables/errorMapping';
import { parseRequest } from '../callables/parseRequest';
import type { WebhookEndpoint } from '../definitions';
import type { Dependencies } from '../dependencies';

export interface WebhookRequest {
  /** The body exactly as sent, because the signature covers its bytes. */
  body: string;
  headers: Record<string, string>;
}

interface WebhookResponse {
  status: number;
  body: object;
}

function verifyAndParseBody(secret: string, { body, headers }: WebhookRequest): unknown {
  try {
    return new Webhook(secret).verify(body, headers);
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      throw new RefusalError('unauthenticated', error.message);
    }
    if (error instanceof SyntaxError) {
      throw new RefusalError('invalid_request', 'The body is not valid JSON');
    }
    throw error;
  }
}

/** Verifies the signature, parses the event, calls the handler and maps a refusal to an HTTP status. */
export async function receiveWebhook(
  dependencies: Dependencies,
  endpoint: WebhookEndpoint,
  request: WebhookRequest,
): Promise<WebhookResponse> {
  try {
    const payload = verifyAndParseBody(endpoint.getSecret(dependencies.settings), request);
    const eventId = parseRequest(externalIdSchema, request.headers['webhook-id']);
    const event = parseRequest(endpoint.eventSchema, payload);
    return { status: 200, body: await endpoint.handleEvent(dependencies, eventId, event) };
  } catch (error) {
    const refusal = toRefusal(error);
    return {
      status: toHttpsError(refusal).httpErrorCode.status,
      body: { errorCode: refusal.errorCode, message: refusal.message },
    };
  }
}
