import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import {
  buildChatTimeline,
  type ChatEntry,
  type OutgoingMessage,
} from '@/domain/support/chatTimeline';
import { messageBodySchema } from '@/domain/support/fields';
import { useSession } from '@/hooks/auth/useSession';
import { useGateways } from '@/hooks/common/useGateways';
import { mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { usePagedLiveQuery, type PagedList } from '@/hooks/queries/usePagedLiveQuery';
import { playHaptic } from '@/services/device/haptics';
import { createSupportMessage, getSupportThreadSource } from '@/services/firebase/support';
import {
  addOutgoingMessage,
  removeOutgoingMessages,
  setOutgoingMessageStatus,
  useSupportStore,
} from '@/stores/supportStore';

/** Returns the thread and the member's unsent messages, newest first. */
export function useChatTimeline(): QueryResult<PagedList<ChatEntry>> {
  const { memberId } = useSession();
  const thread = usePagedLiveQuery((itemLimit) => getSupportThreadSource(memberId, itemLimit));
  const outgoingMessages = useSupportStore((state) => state.outgoingMessages);

  const storedMessages = thread.data?.items;
  useEffect(() => {
    if (storedMessages) removeOutgoingMessages(storedMessages.map(({ id }) => id));
  }, [storedMessages]);

  return mapResult(thread, (list) => ({
    ...list,
    items: buildChatTimeline(list.items, outgoingMessages),
  }));
}

interface ChatActions {
  sendDraft: () => void;
  retryMessage: (entry: ChatEntry) => void;
}

export function useChatActions(): ChatActions {
  const { firebase } = useGateways();
  const { memberId } = useSession();

  async function sendMessage({ id, body }: Pick<OutgoingMessage, 'id' | 'body'>): Promise<void> {
    setOutgoingMessageStatus(id, 'sending');
    try {
      await createSupportMessage(firebase, { id, memberId, body });
      setOutgoingMessageStatus(id, 'sent');
    } catch {
      playHaptic('error');
      setOutgoingMessageStatus(id, 'failed');
    }
  }

  function sendDraft(): void {
    // Read from the store rather than from the last render, so that a second tap finds it empty.
    const body = messageBodySchema.safeParse(useSupportStore.getState().chatDraft).data;
    if (!body) return;
    const message: OutgoingMessage = {
      id: randomUUID(),
      body,
      sentAtMs: Date.now(),
      status: 'sending',
    };
    useSupportStore.setState({ chatDraft: '' });
    addOutgoingMessage(message);
    void sendMessage(message);
  }

  return { sendDraft, retryMessage: sendMessage };
}
