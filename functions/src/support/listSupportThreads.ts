import type { RequestOf, ResponseOf } from '@/domain/api';
import { members } from '@/domain/members/member';
import type { SupportThreadSummary } from '@/domain/support/api';
import type { StaffCaller } from '../callables/caller';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { readPage, type Page } from './readPage';
import { supportThreads, type SupportThread } from './supportThread';

function readThreads(
  database: Database,
  { filter, ...page }: RequestOf<'listSupportThreads'>,
): Promise<Page<SupportThread>> {
  const threads = database.getCollection(supportThreads);
  if (filter === 'all') {
    return readPage(threads, { timeField: 'lastMessageAt', direction: 'desc' }, page);
  }
  const waitingThreads = threads.where('waitingSince', '!=', null);
  return readPage(waitingThreads, { timeField: 'waitingSince', direction: 'asc' }, page);
}

async function summarizeThread(
  database: Database,
  thread: SupportThread,
): Promise<SupportThreadSummary> {
  const member = await database.getDocument(members, thread.id);
  return {
    memberId: member.id,
    displayName: member.displayName,
    waitingSince: thread.waitingSince?.toISOString() ?? null,
    lastMessageAt: thread.lastMessageAt.toISOString(),
    lastMessageBody: thread.lastMessageBody,
  };
}

export async function listSupportThreads(
  { database }: Dependencies,
  _caller: StaffCaller,
  request: RequestOf<'listSupportThreads'>,
): Promise<ResponseOf<'listSupportThreads'>> {
  const { documents, nextCursor } = await readThreads(database, request);
  const threads = await Promise.all(documents.map((thread) => summarizeThread(database, thread)));
  return { threads, nextCursor };
}
