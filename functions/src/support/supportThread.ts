import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import type { SupportMessage } from '@/domain/support/supportMessage';

const supportThreadSchema = z.object({
  /** The member ID. */
  id: z.string(),
  /** When the earliest unanswered message was sent, or null if there is none. */
  waitingSince: timestampSchema.nullable(),
  lastReplyAt: timestampSchema.nullable(),
  lastMessageAt: timestampSchema,
  lastMessageBody: z.string(),
});
export type SupportThread = z.infer<typeof supportThreadSchema>;

/** One summary per member, so that support lists threads without reading their messages. */
export const supportThreads = defineCollection('supportThreads', supportThreadSchema);

export function createAnsweredThread({ memberId, body, sentAt }: SupportMessage): SupportThread {
  return {
    id: memberId,
    waitingSince: null,
    lastReplyAt: sentAt,
    lastMessageAt: sentAt,
    lastMessageBody: body,
  };
}

/** Returns `thread` with a member's message. Repeating or reordering messages gives the same result. */
export function addMemberMessage(
  thread: SupportThread | null,
  { memberId, body, sentAt }: SupportMessage,
): SupportThread {
  const lastMessage = { lastMessageAt: sentAt, lastMessageBody: body };
  if (!thread) return { id: memberId, waitingSince: sentAt, lastReplyAt: null, ...lastMessage };

  const { waitingSince, lastReplyAt, lastMessageAt } = thread;
  if (lastReplyAt && sentAt < lastReplyAt) return thread;
  return {
    ...thread,
    ...(sentAt >= lastMessageAt && lastMessage),
    waitingSince: waitingSince && waitingSince < sentAt ? waitingSince : sentAt,
  };
}
