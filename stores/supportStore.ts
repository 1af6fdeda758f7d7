import { create } from 'zustand';
import type { OutgoingMessage } from '@/domain/support/chatTimeline';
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

/** What the member has written to support and not yet sent. It outlasts the Help screen, not the session. */
export const useSupportStore = create<SupportState>(() => ({
  chatDraft: '',
  outgoingMessages: [],
  emailDraft: { replyToEmail: '', subject: '', body: '' },
}));

useSessionStore.subscribe(({ session }) => {
  if (!session) useSupportStore.setState(useSupportStore.getInitialState());
});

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
