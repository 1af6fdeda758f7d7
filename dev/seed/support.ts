import { randomUUID } from 'node:crypto';
import type { Member } from '@/domain/members/member';
import { supportMessages, type SupportMessage } from '@/domain/support/supportMessage';
import type { Dependencies } from '@/functions/src/dependencies';
import { replyToMember } from '@/functions/src/support/replyToMember';
import { updateSupportThread } from '@/functions/src/support/updateSupportThread';
import { getSeedTime, type SeedContext, type SeedEvent, type WorkerName } from './seedContext';

type PlannedMessage = Pick<SupportMessage, 'fromAgent' | 'body'>;

interface PlannedThread {
  workerName: WorkerName;
  messages: PlannedMessage[];
}

const threadByHistoryIndex: Record<number, PlannedThread> = {
  86: {
    workerName: 'maya',
    messages: [
      { fromAgent: false, body: 'Hi! The gas station took more than I pumped.' },
      {
        fromAgent: true,
        body: 'That’s a temporary hold from the pump. The extra comes back as soon as the station sends the final amount.',
      },
      { fromAgent: false, body: 'Got it, thank you!' },
      { fromAgent: true, body: 'Any time, Maya.' },
    ],
  },
  94: {
    workerName: 'sophie',
    messages: [
      {
        fromAgent: false,
        body: 'Bonjour! Mon propriétaire demande une preuve de revenu. Où puis-je la trouver?',
      },
    ],
  },
};

/** Writes a chat message as the app does, and runs its trigger. */
export async function sendMemberMessage(
  dependencies: Dependencies,
  member: Pick<Member, 'id'>,
  body: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const id = randomUUID();
  await database
    .getRef(supportMessages, id)
    .create({ id, memberId: member.id, fromAgent: false, body, sentAt: clock.getCurrentTime() });
  await updateSupportThread(dependencies, id);
}

function sendMessage(
  { dependencies, supportAgent }: SeedContext,
  member: Member,
  { fromAgent, body }: PlannedMessage,
): Promise<unknown> {
  if (!fromAgent) return sendMemberMessage(dependencies, member, body);
  const request = { idempotencyKey: randomUUID(), memberId: member.id, body };
  return replyToMember(dependencies, supportAgent, request);
}

/** Plans an answered thread for Maya and a waiting one for Sophie. */
export function planSupportEvents(context: SeedContext): SeedEvent[] {
  return context.dates.flatMap((date, historyIndex) => {
    const thread = threadByHistoryIndex[historyIndex];
    if (!thread) return [];
    return thread.messages.map((message, messageIndex) => ({
      time: getSeedTime(date, 21, 30 + messageIndex * 2),
      run: () => sendMessage(context, context.workers[thread.workerName], message),
    }));
  });
}
