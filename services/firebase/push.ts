import { max } from 'date-fns/max';
import type { MemberNotification } from '@/domain/notifications/notification';
import type { AlertTarget, NotificationPresenter } from '@/services/device/notificationPresenter';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { FirebaseClient } from './client';
import { fetchUnreadBetween, getLatestUnreadSource } from './notifications';

/** A notification that arrives later than this, as when a suspended app resumes, is only in the inbox. */
const TIME_TO_LIVE_MS = 10 * 60_000;

export interface PushGateway {
  /** Starts the delivery of the member's new notifications. */
  register(firebase: FirebaseClient, memberId: string): Unsubscribe;
  onMessage(listener: (notification: MemberNotification) => void): Unsubscribe;
  /** Reports a press on an alert, including the press that launched the app. */
  onOpen(listener: (target: AlertTarget) => void): Unsubscribe;
}

/** An error loses only an alert: the inbox still has every notification. */
function ignoreError(): void {}

/** Listens to the bell's query, which Firestore bills once for both, and fetches only what is new. */
function watchNewNotifications(
  firebase: FirebaseClient,
  memberId: string,
  onNotification: (notification: MemberNotification) => void,
): Unsubscribe {
  // The first snapshot sets the cursor, so nothing from before the launch is delivered.
  let cursorTime: Date | undefined;

  return getLatestUnreadSource(memberId).subscribe(firebase.firestore, {
    onData([latestUnread]) {
      const endTime = latestUnread?.createdAt ?? new Date(0);
      cursorTime ??= endTime;
      const startTime = max([cursorTime, Date.now() - TIME_TO_LIVE_MS]);
      if (endTime <= startTime) return;

      cursorTime = endTime;
      fetchUnreadBetween(firebase, memberId, { startTime, endTime }).then(
        (newestFirst) => newestFirst.reverse().forEach(onNotification),
        ignoreError,
      );
    },
    onError: ignoreError,
  });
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
