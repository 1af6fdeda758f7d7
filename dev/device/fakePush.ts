import { randomUUID } from 'expo-crypto';
import type { MemberNotification, NotificationEvent } from '@/domain/notifications/notification';
import type { NotificationPresenter } from '@/services/device/notificationPresenter';
import { createEmitter } from '@/services/emitter';
import { createFirestorePush, type PushGateway } from '@/services/firebase/push';
import { useSessionStore } from '@/stores/sessionStore';

export interface FakePush extends PushGateway {
  /** Delivers a scripted message, which is not stored in the inbox, to the signed-in member. */
  emitMessage(event: NotificationEvent): void;
}

/** Delivers scripted messages as well as the notifications that the emulated server writes. */
export function createFakePush(
  presenter: NotificationPresenter,
  settings?: Partial<FakePush>,
): FakePush {
  const firestorePush = createFirestorePush(presenter);
  const messages = createEmitter<MemberNotification>();
  firestorePush.onMessage(messages.emit);

  return {
    ...firestorePush,
    onMessage: messages.subscribe,
    emitMessage(event) {
      const memberId = useSessionStore.getState().session?.memberId;
      if (!memberId) throw new Error('emitMessage was called while signed out');
      messages.emit({ id: randomUUID(), memberId, event, createdAt: new Date(), readAt: null });
    },
    ...settings,
  };
}
