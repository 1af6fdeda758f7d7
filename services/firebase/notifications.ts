import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type QueryConstraint,
} from 'firebase/firestore';
import { notifications, type MemberNotification } from '@/domain/notifications/notification';
import type { FirebaseClient } from './client';
import { createListSource, type LiveSource } from './liveSources';

const MAX_UNREAD_REPLY_COUNT = 99;
const WRITE_BATCH_SIZE = 400;

type NotificationSource = LiveSource<MemberNotification[]>;

function getUnreadConstraints(memberId: string): QueryConstraint[] {
  return [
    where('memberId', '==', memberId),
    where('readAt', '==', null),
    orderBy('createdAt', 'desc'),
  ];
}

export function getInboxSource(memberId: string, itemLimit: number): NotificationSource {
  return createListSource(notifications, {
    key: ['inbox', memberId, itemLimit],
    constraints: [
      where('memberId', '==', memberId),
      orderBy('createdAt', 'desc'),
      limit(itemLimit),
    ],
    isSaved: true,
  });
}

export function getLatestUnreadSource(memberId: string): NotificationSource {
  return createListSource(notifications, {
    key: ['latestUnread', memberId],
    constraints: [...getUnreadConstraints(memberId), limit(1)],
    isSaved: true,
  });
}

export function getUnreadAfterSource(memberId: string, startTime: Date): NotificationSource {
  return createListSource(notifications, {
    key: ['unreadAfter', memberId, startTime],
    constraints: [...getUnreadConstraints(memberId), where('createdAt', '>', startTime)],
  });
}

export function getUnreadRepliesSource(memberId: string): NotificationSource {
  return createListSource(notifications, {
    key: ['unreadReplies', memberId],
    constraints: [
      ...getUnreadConstraints(memberId),
      where('event.kind', '==', 'support_reply'),
      limit(MAX_UNREAD_REPLY_COUNT),
    ],
    isSaved: true,
  });
}

export function markNotificationsRead(
  { firestore }: FirebaseClient,
  notificationIds: string[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const id of notificationIds) {
    batch.update(doc(firestore, notifications.name, id), { readAt: serverTimestamp() });
  }
  return batch.commit();
}

/** Also covers the notifications that the inbox has not loaded. */
export async function markAllNotificationsRead(
  firebase: FirebaseClient,
  memberId: string,
): Promise<void> {
  const { docs } = await getDocsFromServer(
    query(
      collection(firebase.firestore, notifications.name),
      ...getUnreadConstraints(memberId),
      limit(WRITE_BATCH_SIZE),
    ),
  );
  const notificationIds = docs.map(({ id }) => id);
  await markNotificationsRead(firebase, notificationIds);
  if (docs.length === WRITE_BATCH_SIZE) await markAllNotificationsRead(firebase, memberId);
}
