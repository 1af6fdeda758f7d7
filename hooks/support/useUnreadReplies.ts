import type { MemberNotification } from '@/domain/notifications/notification';
import { useSession } from '@/hooks/auth/useSession';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getUnreadRepliesSource } from '@/services/firebase/notifications';

function useUnreadReplies(): MemberNotification[] | undefined {
  return useLiveQuery(getUnreadRepliesSource(useSession().memberId)).data;
}

export function useUnreadReplyCount(): number {
  return useUnreadReplies()?.length ?? 0;
}
