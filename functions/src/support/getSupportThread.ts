import type { RequestOf, ResponseOf } from '@/domain/api';
import { supportMessages } from '@/domain/support/supportMessage';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { getThreadOwner } from './getThreadOwner';
import { readPage } from './readPage';

export async function getSupportThread(
  { database }: Dependencies,
  _caller: StaffCaller,
  { memberId, ...page }: RequestOf<'getSupportThread'>,
): Promise<ResponseOf<'getSupportThread'>> {
  const { displayName, contact, status, preferences } = await getThreadOwner(database, memberId);
  const { documents, nextCursor } = await readPage(
    database.getCollection(supportMessages).where('memberId', '==', memberId),
    { timeField: 'sentAt', direction: 'desc' },
    page,
  );

  return {
    member: { id: memberId, displayName, contact, status, language: preferences.language },
    messages: documents.reverse().map(({ id, fromAgent, body, sentAt }) => ({
      id,
      fromAgent,
      body,
      sentAt: sentAt.toISOString(),
    })),
    nextCursor,
  };
}
