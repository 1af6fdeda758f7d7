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
import { createListSource, parseDocument, type LiveSource } from './liveSources';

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

async function fetchUnread(
  { firestore }: FirebaseClient,
  memberId: string,
  bounds: QueryConstraint[],
): Promise<MemberNotification[]> {
  const { docs } = await getDocsFromServer(
    query(collection(firestore, notifications.name), ...getUnreadConstraints(memberId), ...bounds),
  );
  return docs.map((snapshot) => parseDocument(notifications, snapshot));
}

/** Returns the unread notifications with `startTime` < createdAt <= `endTime`, newest first. */
export function fetchUnreadBetween(
  firebase: FirebaseClient,
  memberId: string,
  { startTime, endTime }: { startTime: Date; endTime: Date },
): Promise<MemberNotification[]> {
  return fetchUnread(firebase, memberId, [
    where('createdAt', '>', startTime),
    where('createdAt', '<=', endTime),
  ]);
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
  const unread = await fetchUnread(firebase, memberId, [limit(WRITE_BATCH_SIZE)]);
  const notificationIds = unread.map(({ id }) => id);
  await markNotificationsRead(firebase, notificationIds);
  if (unread.length === WRITE_BATCH_SIZE) await markAllNotificationsRead(firebase, memberId);
}
