import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { supportMessages } from '@/domain/support/supportMessage';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { deriveUuid } from '../hashing';
import { addNotification } from '../notifications/addNotification';
import { getThreadOwner } from './getThreadOwner';
import { createAnsweredThread, supportThreads } from './supportThread';

/** Adds an agent's message and its notification, once per agent and idempotency key. */
export async function replyToMember(
  { database }: Dependencies,
  caller: StaffCaller,
  { idempotencyKey, memberId, body }: RequestOf<'replyToMember'>,
): Promise<ResponseOf<'replyToMember'>> {
  const member = await getThreadOwner(database, memberId);
  const messageId = deriveUuid('supportReply', caller.userId, idempotencyKey);

  await database.runTransaction(async (transaction) => {
    const { storedReply, thread } = await transaction.read({
      optional: {
        storedReply: database.getRef(supportMessages, messageId),
        thread: database.getRef(supportThreads, memberId),
      },
    });
    if (storedReply?.memberId === member.id && storedReply.body === body) return;
    if (storedReply) {
      throw new RefusalError(
        'idempotency_conflict',
        `idempotencyKey ${idempotencyKey} belongs to a different reply`,
      );
    }

    const reply = { id: messageId, memberId, fromAgent: true, body, sentAt: transaction.now };
    transaction.create(supportMessages, reply);
    // A member's message that arrived during this transaction is later than the reply, and unanswered.
    if (!thread || thread.lastMessageAt <= reply.sentAt) {
      transaction.set(supportThreads, createAnsweredThread(reply));
    }
    addNotification(transaction, member.id, { kind: 'support_reply' });
  });
  return { messageId };
}
