import type { MemberNotification } from '@/domain/notifications/notification';
import type { AlertTarget, NotificationPresenter } from '@/services/device/notificationPresenter';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { FirebaseClient } from './client';
import { getLatestUnreadSource, getUnreadAfterSource } from './notifications';

/** A notification that arrives later than this, as when a suspended app resumes, is only in the inbox. */
const TIME_TO_LIVE_MS = 10 * 60_000;

export interface PushGateway {
  /** Starts the delivery of the member's new notifications. */
  register(firebase: FirebaseClient, memberId: string): Unsubscribe;
  onMessage(listener: (notification: MemberNotification) => void): Unsubscribe;
  /** Reports a press on an alert, including the press that launched the app. */
  onOpen(listener: (target: AlertTarget) => void): Unsubscribe;
}

/** Firestore retries connection failures itself. After any other error, the inbox still has every notification. */
function ignoreError(): void {}

function watchNewNotifications(
  { firestore }: FirebaseClient,
  memberId: string,
  onNotification: (notification: MemberNotification) => void,
): Unsubscribe {
  const deliveredIds = new Set<string>();

  function deliverNotifications(newestFirst: MemberNotification[]): void {
    for (const notification of [...newestFirst].reverse()) {
      const isExpired = Date.now() - notification.createdAt.getTime() > TIME_TO_LIVE_MS;
      if (isExpired || deliveredIds.has(notification.id)) continue;
      deliveredIds.add(notification.id);
      onNotification(notification);
    }
  }

  // The first query gives a start time from the server's clock. The bell listens to the same query,
  // so Firestore reads it once for both.
  let unsubscribe = getLatestUnreadSource(memberId).subscribe(firestore, {
    onData([latestUnread]) {
      unsubscribe();
      const source = getUnreadAfterSource(memberId, latestUnread?.createdAt ?? new Date(0));
      unsubscribe = source.subscribe(firestore, {
        onData: deliverNotifications,
        onError: ignoreError,
      });
    },
    onError: ignoreError,
  });
  return () => unsubscribe();
}

/** A gateway with no push vendor: it listens to the inbox, so it delivers only while the app runs. */
export function createFirestorePush(presenter: NotificationPresenter): PushGateway {
  const messages = createEmitter<MemberNotification>();
  return {
    register: (firebase, memberId) => watchNewNotifications(firebase, memberId, messages.emit),
    onMessage: messages.subscribe,
    onOpen: (listener) => presenter.onPress(listener),
  };
}
