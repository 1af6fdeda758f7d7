import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, Skeleton, SkeletonGroup } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useChatTimeline } from '@/hooks/support/useSupportChat';
import { useMarkRepliesRead } from '@/hooks/support/useUnreadReplies';
import { ChatThread } from './ChatThread';
import { HelpHeader } from './HelpHeader';
import { MessageComposer } from './MessageComposer';

function ChatSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="65%" height={62} style={styles.memberSkeleton} />
      <Skeleton width="78%" height={100} />
      <Skeleton width="42%" height={44} style={styles.memberSkeleton} />
    </SkeletonGroup>
  );
}

export function ChatTab(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const timeline = useChatTimeline();
  const isOffline = useIsOffline();
  const isLoaded = timeline.status === 'ready';
  const isLive = isLoaded && !isOffline;
  useMarkRepliesRead(isLive);

  return (
    <Screen
      header={<HelpHeader tab="chat" />}
      footer={<MessageComposer canSend={isLive} />}
      isScrollable={false}
    >
      {isLoaded && (
        <OfflineBanner
          message={hasLargeText ? undefined : t('support.chat.offline')}
          style={styles.banner}
        />
      )}
      <QueryView fillsScreen result={timeline} skeleton={<ChatSkeleton />}>
        {(list) => <ChatThread list={list} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  skeleton: { gap: spacing.lg, padding: spacing.gutter },
  memberSkeleton: { alignSelf: 'flex-end' },
});
