import { supportMessages } from '@/domain/support/supportMessage';
import type { Dependencies } from '../dependencies';
import { addMemberMessage, supportThreads } from './supportThread';

/** Adds a member's new message to the thread summary. `replyToMember` does so itself for a reply. */
export async function updateSupportThread(
  { database }: Dependencies,
  messageId: string,
): Promise<void> {
  const message = await database.findDocument(supportMessages, messageId);
  if (!message || message.fromAgent) return;

  await database.runTransaction(async (transaction) => {
    const { thread } = await transaction.read({
      optional: { thread: database.getRef(supportThreads, message.memberId) },
    });
    transaction.set(supportThreads, addMemberMessage(thread, message));
  });
}
