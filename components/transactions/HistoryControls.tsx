import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, SearchField } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { spacing } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { countFilters } from '@/domain/transactions/filters';
import type { FilteredHistory } from '@/hooks/transactions/useFilteredHistory';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterSheet } from './FilterSheet';
import { TypeGroupChips } from './TypeGroupChips';

/** The search field, the filter chips and the filter sheet. */
export function HistoryControls({ history }: { history: FilteredHistory }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { result, filters, applyFilters } = history;
  const filterCount = countFilters(filters);
  const filterLabel =
    filterCount > 0
      ? t('transactions.filters.active', { count: filterCount })
      : t('transactions.filters.title');

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('transactions.list.search')}
          value={history.searchText}
          onChangeText={history.setSearchText}
          maxLength={MAX_NAME_LENGTH}
          containerStyle={styles.searchField}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={filterLabel}
          hasDot={filterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <TypeGroupChips
        value={filters.typeGroup}
        onChange={(typeGroup) => applyFilters({ ...filters, typeGroup })}
      />
      <ActiveFilterChips filters={filters} onChange={applyFilters} />
      {result.status === 'ready' && (
        <OfflineBanner updatedAt={result.updatedAt} style={styles.banner} />
      )}
      <FilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        onChange={applyFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: spacing.xs },
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  searchField: { flex: 1 },
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});
