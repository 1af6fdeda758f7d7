import { useCallback } from 'react';
import type { MemberNotification } from '@/domain/notifications/notification';
import { useSession } from '@/hooks/auth/useSession';
import { useGateways } from '@/hooks/common/useGateways';
import { useToast } from '@/hooks/common/useToast';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { usePagedLiveQuery, type PagedList } from '@/hooks/queries/usePagedLiveQuery';
import { useServerAction, type ServerAction } from '@/hooks/requests/useServerAction';
import {
  getInboxSource,
  getLatestUnreadSource,
  markAllNotificationsRead,
  markNotificationsRead,
} from '@/services/firebase/notifications';

export function useInbox(): QueryResult<PagedList<MemberNotification>> {
  const { memberId } = useSession();
  return usePagedLiveQuery((itemLimit) => getInboxSource(memberId, itemLimit));
}

export function useHasUnreadNotifications(): boolean {
  const { data = [] } = useLiveQuery(getLatestUnreadSource(useSession().memberId));
  return data.length > 0;
}

/** Returns a function that marks notifications read. After a failure they are shown as unread again. */
export function useMarkRead(): (notificationIds: string[]) => void {
  const { firebase } = useGateways();
  return useCallback(
    (notificationIds) =>
      void markNotificationsRead(firebase, notificationIds).catch(() => undefined),
    [firebase],
  );
}

export function useMarkAllRead(): ServerAction<void> {
  const { memberId } = useSession();
  const toast = useToast();
  return useServerAction((firebase) => markAllNotificationsRead(firebase, memberId), {
    onError: (errorMessage) => toast.error(errorMessage),
  });
}
