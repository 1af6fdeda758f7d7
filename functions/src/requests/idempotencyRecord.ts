import { z } from 'zod/v3';
import { buildDocumentId, defineCollection, timestampSchema } from '@/domain/collection';

const recordSchema = z.object({ id: z.string(), createdAt: timestampSchema });

export const idempotencyRecords = defineCollection(
  'idempotencyRecords',
  z.discriminatedUnion('status', [
    recordSchema.extend({
      status: z.literal('completed'),
      requestHash: z.string(),
      response: z.unknown(),
    }),
    recordSchema.extend({ status: z.literal('cancelled') }),
  ]),
);

export function getIdempotencyRecordId(memberId: string, idempotencyKey: string): string {
  return buildDocumentId(memberId, idempotencyKey);
}
