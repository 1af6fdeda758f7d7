import { randomUUID } from 'node:crypto';
import { notifications, type NotificationEvent } from '@/domain/notifications/notification';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';

/** Adds `event` to the member's inbox. A muted kind is stored too; the app only omits its alert. */
export function addNotification(
  transaction: DatabaseTransaction,
  memberId: string,
  event: NotificationEvent,
): void {
  transaction.create(notifications, {
    id: randomUUID(),
    memberId,
    event,
    createdAt: transaction.now,
    readAt: null,
  });
}
