import { addMinutes } from 'date-fns/addMinutes';
import type { OutboxTask } from '../definitions';
import type { Dependencies } from '../dependencies';
import { processDocuments, type JobResult } from '../jobs/processDocuments';
import { outbox, type OutboxMessage } from './outboxMessage';

const MAX_BACKOFF_MINUTES = 60;

/**
 * Returns the message if it is due, and postpones its next attempt. That one write is the lease that
 * excludes a concurrent delivery and the backoff after a failure or a crash.
 */
function claimMessage(
  { database }: Dependencies,
  messageId: string,
): Promise<OutboxMessage | null> {
  return database.runTransaction(async (transaction) => {
    const { message } = await transaction.read({
      optional: { message: database.getRef(outbox, messageId) },
    });
    if (!message) return null;
    if (message.attemptCount > 0 && message.nextAttemptAt > transaction.now) return null;

    const backoffMinutes = Math.min(2 ** message.attemptCount, MAX_BACKOFF_MINUTES);
    transaction.update(outbox, messageId, {
      attemptCount: message.attemptCount + 1,
      nextAttemptAt: addMinutes(transaction.now, backoffMinutes),
    });
    return message;
  });
}

/** Runs the task of one message. If the task throws, the message stays in the outbox for a retry. */
export async function deliverOutboxMessage(
  dependencies: Dependencies,
  tasks: readonly OutboxTask[],
  messageId: string,
): Promise<void> {
  const message = await claimMessage(dependencies, messageId);
  if (!message) return;

  const task = tasks.find(({ kind }) => kind === message.kind);
  if (!task) throw new Error(`Outbox message ${messageId} has the unknown kind ${message.kind}`);
  await task.deliver(dependencies, task.payloadSchema.parse(message.payload));
  await dependencies.database.getRef(outbox, messageId).delete();
}

export function deliverDueOutboxMessages(
  dependencies: Dependencies,
  tasks: readonly OutboxTask[],
): Promise<JobResult> {
  const { database, clock } = dependencies;
  return processDocuments(dependencies, {
    name: 'deliverDueOutboxMessages',
    query: database.getCollection(outbox).where('nextAttemptAt', '<=', clock.getCurrentTime()),
    processDocument: (message) => deliverOutboxMessage(dependencies, tasks, message.id),
  });
}
