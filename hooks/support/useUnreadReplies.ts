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

/** Marks the notifications of support's replies read while the calling screen is visible. */
export function useMarkRepliesRead(): void {
  const replies = useUnreadReplies();
  const markRead = useMarkRead();
  const isLocked = useLockStore((state) => state.isLocked);

  useFocusEffect(
    useCallback(() => {
      if (replies?.length && !isLocked) markRead(replies.map(({ id }) => id));
    }, [replies, isLocked, markRead]),
  );
}
