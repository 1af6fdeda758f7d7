import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, IconCircle, SkeletonRows } from '@/components/common';
import { PagedListFooter } from '@/components/queries/PagedListFooter';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import { countFilters } from '@/domain/transactions/filters';
import type { FilteredHistory } from '@/hooks/transactions/useFilteredHistory';
import { HistoryList } from './HistoryList';

function EmptyHistory({ history }: { history: FilteredHistory }): ReactElement {
  const { t } = useTranslation();

  if (history.isSearching || countFilters(history.filters) > 0) {
    return (
      <EmptyState
        illustration={<IconCircle icon={SearchX} size={72} tone="muted" />}
        title={t('transactions.list.noMatchTitle')}
        message={t(`transactions.list.${history.isSearching ? 'noSearchMatch' : 'noFilterMatch'}`)}
        action={{ label: t('transactions.list.showAll'), onPress: () => history.applyFilters({}) }}
      />
    );
  }
  return (
    <EmptyState
      title={t('transactions.list.emptyTitle')}
      message={t('transactions.list.emptyMessage')}
      action={{
        label: t('transactions.list.emptyAction'),
        onPress: () => router.navigate('/earnings'),
      }}
    />
  );
}

export function HistoryResults({ history }: { history: FilteredHistory }): ReactElement {
  const { result, filters, isSearching } = history;

  if (!result.data?.items.length) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder} keyboardShouldPersistTaps="handled">
        <QueryView result={result} skeleton={<SkeletonRows rowCount={8} />}>
          {() => <EmptyHistory history={history} />}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    <HistoryList
      // A new `key` resets the scroll offset when `filters` or `isSearching` changes.
      key={JSON.stringify([filters, isSearching])}
      rows={result.data.items}
      isGroupedByDay={!isSearching}
      footer={<PagedListFooter list={result.data} />}
      onEndReached={result.data.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
