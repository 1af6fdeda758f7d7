import type { OutgoingMessage } from '@/domain/support/chatTimeline';
import { createPersistedStore } from './createPersistedStore';
import { usePendingRequestStore, type PendingRequest } from './pendingRequestStore';
import { useSessionStore } from './sessionStore';

export interface EmailDraft {
  replyToEmail: string;
  subject: string;
  body: string;
}

interface SupportState {
  chatDraft: string;
  /** Newest first. A message leaves this list when the thread contains it. */
  outgoingMessages: OutgoingMessage[];
  emailDraft: EmailDraft;
}

/** What the member has written to support and not yet sent. Sign-out erases it. */
export const useSupportStore = createPersistedStore<SupportState>('support', {
  chatDraft: '',
  outgoingMessages: [],
  emailDraft: { replyToEmail: '', subject: '', body: '' },
});

/** Keeps `replyToEmail` for the next email. */
export function clearEmailDraft(): void {
  useSupportStore.setState(({ emailDraft }) => ({
    emailDraft: { ...emailDraft, subject: '', body: '' },
  }));
}

export function addOutgoingMessage(message: OutgoingMessage): void {
  useSupportStore.setState(({ outgoingMessages }) => ({
    outgoingMessages: [message, ...outgoingMessages],
  }));
}

export function setOutgoingMessageStatus(id: string, status: OutgoingMessage['status']): void {
  useSupportStore.setState(({ outgoingMessages }) => ({
    outgoingMessages: outgoingMessages.map((message) =>
      message.id === id ? { ...message, status } : message,
    ),
  }));
}

export function removeOutgoingMessages(ids: string[]): void {
  useSupportStore.setState(({ outgoingMessages }) => ({
    outgoingMessages: outgoingMessages.filter(({ id }) => !ids.includes(id)),
  }));
}

/** For launch, when the process that was sending these messages has ended. */
export function markSendingMessagesFailed(): void {
  for (const { id, status } of useSupportStore.getState().outgoingMessages) {
    if (status === 'sending') setOutgoingMessageStatus(id, 'failed');
  }
}

function isCompletedEmail({ name, status }: PendingRequest): boolean {
  return name === 'sendSupportEmail' && status === 'completed';
}

// The server can confirm an email after its form has closed.
usePendingRequestStore.subscribe(({ requests }) => {
  if (requests.some(isCompletedEmail)) clearEmailDraft();
});

useSessionStore.subscribe(({ session }) => {
  if (!session) useSupportStore.setState(useSupportStore.getInitialState());
});
