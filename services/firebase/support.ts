import { doc, limit, orderBy, runTransaction, serverTimestamp, where } from 'firebase/firestore';
import { supportMessages, type SupportMessage } from '@/domain/support/supportMessage';
import type { FirebaseClient } from './client';
import { createListSource, type LiveSource } from './liveSources';

export function getSupportThreadSource(
  memberId: string,
  itemLimit: number,
): LiveSource<SupportMessage[]> {
  return createListSource(supportMessages, {
    key: ['thread', memberId, itemLimit],
    constraints: [where('memberId', '==', memberId), orderBy('sentAt', 'desc'), limit(itemLimit)],
    isSaved: true,
  });
}

/** Stores a member's message. The rules refuse a second write of `id`, so a retry cannot duplicate it. */
export function createSupportMessage(
  { firestore }: FirebaseClient,
  { id, memberId, body }: Pick<SupportMessage, 'id' | 'memberId' | 'body'>,
): Promise<void> {
  const message = { id, memberId, body, fromAgent: false, sentAt: serverTimestamp() };
  // A transaction fails without a connection, whereas setDoc would be queued and sent later.
  return runTransaction(
    firestore,
    async (transaction) => {
      transaction.set(doc(firestore, supportMessages.name, id), message);
    },
    { maxAttempts: 1 },
  );
}
