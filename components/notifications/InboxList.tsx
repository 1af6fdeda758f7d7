import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, SectionHeader } from '@/components/common';
import { PagedListFooter } from '@/components/queries/PagedListFooter';
import { sizes, spacing } from '@/constants/layout';
import type { MemberNotification } from '@/domain/notifications/notification';
import { insertDayHeadings } from '@/domain/transactions/dayHeadings';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasUnreadNotifications, useMarkAllRead } from '@/hooks/notifications/useInbox';
import type { PagedList } from '@/hooks/queries/usePagedLiveQuery';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { InboxRow } from './InboxRow';

export function InboxList({ list }: { list: PagedList<MemberNotification> }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const markAllRead = useMarkAllRead();
  const canMarkAllRead = useHasUnreadNotifications() && !markAllRead.disabledReason;
  const markAllAction = {
    label: t('notifications.inbox.markAllRead'),
    onPress: markAllRead.submit,
  };

  if (list.items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
        <AlertPermissionBanner />
        <EmptyState
          title={t('notifications.inbox.emptyTitle')}
          message={t('notifications.inbox.emptyMessage')}
        />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={insertDayHeadings(list.items)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <SectionHeader
            variant="label"
            title={formatRelativeDate(item, 'weekdayMonthDay')}
            action={index === 0 && canMarkAllRead ? markAllAction : undefined}
            style={styles.heading}
          />
        ) : (
          <InboxRow notification={item} />
        )
      }
      ListHeaderComponent={<AlertPermissionBanner style={styles.banner} />}
      ListFooterComponent={<PagedListFooter list={list} />}
      onEndReached={list.loadNextPage}
      // By default, a new notification would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  empty: { flexGrow: 1 },
  banner: { marginBottom: spacing.sm },
  heading: { minHeight: sizes.touchTarget },
});
