import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { MemberNotification } from '@/domain/notifications/notification';
import { useSession } from '@/hooks/auth/useSession';
import { useMarkRead } from '@/hooks/notifications/useInbox';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getUnreadRepliesSource } from '@/services/firebase/notifications';
import { useLockStore } from '@/stores/lockStore';

function useUnreadReplies(): MemberNotification[] | undefined {
  return useLiveQuery(getUnreadRepliesSource(useSession().memberId)).data;
}

export function useUnreadReplyCount(): number {
  return useUnreadReplies()?.length ?? 0;
}

/** Marks the notifications of support's replies read while the member can see a current thread. */
export function useMarkRepliesRead(isThreadCurrent: boolean): void {
  const replies = useUnreadReplies();
  const markRead = useMarkRead();
  const isAppVisible = useLockStore(({ isAppActive, isLocked }) => isAppActive && !isLocked);

  useFocusEffect(
    useCallback(() => {
      if (replies?.length && isThreadCurrent && isAppVisible) markRead(replies.map(({ id }) => id));
    }, [replies, isThreadCurrent, isAppVisible, markRead]),
  );
}
