import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { EmptyState } from '@/components/common';
import { AlertPermissionBanner } from '@/components/notifications/AlertPermissionBanner';
import { PagedListFooter } from '@/components/queries/PagedListFooter';
import { spacing } from '@/constants/layout';
import type { ChatEntry } from '@/domain/support/chatTimeline';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { PagedList } from '@/hooks/queries/usePagedLiveQuery';
import { ChatEntryRow } from './ChatEntryRow';

export function ChatThread({ list }: { list: PagedList<ChatEntry> }): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ChatEntry>>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [latestEntry] = list.items;
  const [latestIdAtMount] = useState(latestEntry?.id);
  const newEntry = latestEntry?.id === latestIdAtMount ? undefined : latestEntry;

  useAnnouncement(newEntry?.fromAgent ? newEntry.body : null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newEntry?.id]);

  if (!latestEntry) {
    return (
      <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
        <EmptyState
          title={t('support.chat.emptyTitle')}
          message={t('support.chat.emptyMessage')}
          action={{
            label: t('support.questions.title'),
            onPress: () => router.navigate('/help/questions'),
          }}
        />
      </ScrollView>
    );
  }

  const isAwaitingReply = !latestEntry.fromAgent && latestEntry.status === 'sent';

  // An inverted list keeps its position when the keyboard opens and when older messages load.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={list.items}
      renderItem={({ item }) => <ChatEntryRow entry={item} />}
      ListHeaderComponent={
        isAwaitingReply && !isKeyboardVisible ? (
          <AlertPermissionBanner title={t('support.chat.alertOffer')} style={styles.alertOffer} />
        ) : null
      }
      ListFooterComponent={list.nextPage === 'none' ? null : <PagedListFooter list={list} />}
      onEndReached={list.loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  alertOffer: { marginTop: spacing.lg },
});
