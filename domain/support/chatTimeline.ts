import { getLocalDate } from '@/domain/calendar';
import type { SupportMessage } from './supportMessage';

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** A member's message on the phone that wrote it. The stored message gets the same `id`. */
export interface OutgoingMessage extends Pick<SupportMessage, 'id' | 'body'> {
  /** Not a Date, because the message is saved as JSON. */
  sentAtMs: number;
  status: 'sending' | 'sent' | 'failed';
}

type ChatMessage = Omit<SupportMessage, 'memberId'> & Pick<OutgoingMessage, 'status'>;

export interface ChatEntry extends ChatMessage {
  startsDay: boolean;
  /** False for a message that closely follows another from the same sender. */
  startsGroup: boolean;
  isLatest: boolean;
}

function isSameDay(previous: ChatMessage, message: ChatMessage): boolean {
  return getLocalDate(previous.sentAt) === getLocalDate(message.sentAt);
}

function isSameGroup(previous: ChatMessage, message: ChatMessage): boolean {
  const gapMs = message.sentAt.getTime() - previous.sentAt.getTime();
  return (
    previous.fromAgent === message.fromAgent &&
    gapMs <= MAX_GROUP_GAP_MS &&
    isSameDay(previous, message)
  );
}

/** Lists the outgoing messages that are not stored yet, then the stored ones. Every list is newest first. */
export function buildChatTimeline(
  storedMessages: SupportMessage[],
  outgoingMessages: OutgoingMessage[],
): ChatEntry[] {
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const messages: ChatMessage[] = [
    ...outgoingMessages
      .filter(({ id }) => !storedIds.has(id))
      .map(({ sentAtMs, ...message }) => ({
        ...message,
        sentAt: new Date(sentAtMs),
        fromAgent: false,
      })),
    ...storedMessages.map((message) => ({ ...message, status: 'sent' as const })),
  ];

  return messages.map((message, index) => {
    const previous = messages[index + 1];
    return {
      ...message,
      startsDay: !previous || !isSameDay(previous, message),
      startsGroup: !previous || !isSameGroup(previous, message),
      isLatest: index === 0,
    };
  });
}
