import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { SectionHeader } from '@/components/common';
import { sizes, spacing } from '@/constants/layout';
import type { CalendarDate } from '@/domain/calendar';
import { insertDayHeadings } from '@/domain/transactions/dayHeadings';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useFormatters } from '@/hooks/common/useFormatters';
import { TransactionRow } from './TransactionRow';

type HistoryItem = CalendarDate | WalletTransaction;

// A new row scrolls into view at the top of the list, and moves nothing further down.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: sizes.listRow };

interface HistoryListProps extends Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> {
  rows: WalletTransaction[];
  /** Pass false for rows that are not sorted by time. Each then shows its own date. */
  isGroupedByDay?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

function DayHeading({ date }: { date: CalendarDate }): ReactElement {
  const title = useFormatters().formatRelativeDate(date, 'weekdayMonthDay');
  return <SectionHeader variant="label" title={title} style={styles.heading} />;
}

function renderHistoryItem(item: HistoryItem, isGroupedByDay: boolean): ReactElement {
  if (typeof item === 'string') return <DayHeading date={item} />;
  return <TransactionRow row={item} variant={isGroupedByDay ? 'grouped' : 'dated'} />;
}

/** A virtualized list of history rows that fills its parent. */
export function HistoryList({
  rows,
  isGroupedByDay = true,
  header,
  footer,
  onEndReached,
  ...scrollViewProps
}: HistoryListProps): ReactElement {
  const items = useMemo(
    () => (isGroupedByDay ? insertDayHeadings(rows) : rows),
    [rows, isGroupedByDay],
  );

  return (
    <FlashList<HistoryItem>
      {...scrollViewProps}
      data={items}
      renderItem={({ item }) => renderHistoryItem(item, isGroupedByDay)}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => (typeof item === 'string' ? 'heading' : 'row')}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  heading: { paddingBottom: spacing.xs, paddingTop: spacing.md },
});
