import { subDays } from 'date-fns/subDays';
import { notifications } from '@/domain/notifications/notification';
import { listDocuments } from '@/functions/src/database/paging';
import type { SeedContext } from './seedContext';

/** Leaves only the workers' notifications of the last 24 hours unread. */
export async function markOldNotificationsRead({
  dependencies: { database },
  workers,
}: SeedContext): Promise<void> {
  const memberIds = Object.values(workers).map(({ id }) => id);
  const inbox = await listDocuments(
    database.getCollection(notifications).where('memberId', 'in', memberIds),
  );

  await database.runTransaction(async (transaction) => {
    const oldNotifications = inbox.filter(
      ({ createdAt }) => createdAt < subDays(transaction.now, 1),
    );
    for (const { id, createdAt } of oldNotifications) {
      transaction.update(notifications, id, { readAt: createdAt });
    }
  });
}
