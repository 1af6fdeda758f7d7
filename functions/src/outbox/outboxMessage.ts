import { randomUUID } from 'node:crypto';
import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { OutboxTask } from '../definitions';

const outboxMessageSchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  attemptCount: z.number(),
  nextAttemptAt: timestampSchema,
  createdAt: timestampSchema,
});
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

/** External calls that have not succeeded yet. A delivered message is deleted with its payload. */
export const outbox = defineCollection('outbox', outboxMessageSchema);

/** Schedules `task` to run if, and only if, `transaction` commits. */
export function enqueueOutboxMessage<Payload>(
  transaction: DatabaseTransaction,
  task: OutboxTask<Payload>,
  payload: NoInfer<Payload>,
): void {
  transaction.create(outbox, {
    id: randomUUID(),
    kind: task.kind,
    payload,
    attemptCount: 0,
    nextAttemptAt: transaction.now,
    createdAt: transaction.now,
  });
}
