import { z } from 'zod/v3';
import { buildDocumentId, defineCollection, timestampSchema } from '@/domain/collection';
import type { DatabaseTransaction, ReadResult, Reads } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';

const webhookEvents = defineCollection(
  'webhookEvents',
  z.object({ id: z.string(), response: z.unknown(), createdAt: timestampSchema }),
);

interface WebhookAction<Required, Optional> extends Reads<Required, Optional> {
  provider: 'cardIssuer' | 'eTransfer';
  eventId: string;
}

/** Commits `applyEvent` once per event ID. A repeated event gets the first response. */
export function runWebhookTransaction<
  Response extends object,
  Required = unknown,
  Optional = unknown,
>(
  { database }: Dependencies,
  { provider, eventId, ...reads }: WebhookAction<Required, Optional>,
  applyEvent: (
    transaction: DatabaseTransaction,
    documents: ReadResult<Required, Optional>,
  ) => Response | Promise<Response>,
): Promise<Response> {
  const id = buildDocumentId(provider, eventId);

  return database.runTransaction(async (transaction) => {
    const documents = await transaction.readTogether(reads, {
      optional: { storedEvent: database.getRef(webhookEvents, id) },
    });
    if (documents.storedEvent) return documents.storedEvent.response as Response;

    const response = await applyEvent(transaction, documents);
    transaction.create(webhookEvents, { id, response, createdAt: transaction.now });
    return response;
  });
}
