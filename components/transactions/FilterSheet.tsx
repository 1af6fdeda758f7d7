import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ChipGroup, Sheet } from '@/components/common';
import { spacing } from '@/constants/layout';
import { spendingCategorySchema } from '@/domain/categories';
import { DATE_PRESETS, resolveDateRange, type DatePreset } from '@/domain/transactions/dateRange';
import { TYPE_GROUPS, type TransactionFilters } from '@/domain/transactions/filters';
import { useFormatters } from '@/hooks/common/useFormatters';
import { DateRangeFields } from './DateRangeFields';

const DATE_OPTIONS = [...DATE_PRESETS, 'custom'] as const;
const STATUS_OPTIONS = ['pending', 'posted', 'failed', 'reversed'] as const;

interface FilterSheetProps {
  isOpen: boolean;
  filters: TransactionFilters;
  onChange: (filters: TransactionFilters) => void;
  onClose: () => void;
}

/** A choice applies at once, so dismissing the sheet keeps it. */
export function FilterSheet({
  isOpen,
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const { dates } = filters;

  function updateFilters(changes: TransactionFilters): void {
    onChange({ ...filters, ...changes });
  }

  function selectDates(option: DatePreset | 'custom' | undefined): void {
    updateFilters({
      dates: option === 'custom' ? resolveDateRange(dates ?? 'last30Days', today) : option,
    });
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('transactions.filters.clear')}
        onPress={() => onChange({})}
        style={styles.button}
      />
      <Button
        label={t('transactions.filters.showResults')}
        onPress={onClose}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('transactions.filters.title')}
      footer={footer}
    >
      <ChipGroup
        title={t('transactions.filters.dates')}
        options={DATE_OPTIONS}
        getLabel={(option) => t(`transactions.filters.datePresets.${option}`)}
        value={typeof dates === 'object' ? 'custom' : dates}
        onChange={selectDates}
      />
      {typeof dates === 'object' && (
        <DateRangeFields range={dates} onChange={(range) => updateFilters({ dates: range })} />
      )}
      <ChipGroup
        title={t('transactions.fields.type')}
        options={TYPE_GROUPS}
        getLabel={(typeGroup) => t(`transactions.filters.typeGroups.${typeGroup}`)}
        value={filters.typeGroup}
        onChange={(typeGroup) => updateFilters({ typeGroup })}
      />
      <ChipGroup
        title={t('transactions.fields.category')}
        options={spendingCategorySchema.options}
        getLabel={(category) => t(`transactions.categories.${category}`)}
        value={filters.category}
        onChange={(category) => updateFilters({ category })}
      />
      <ChipGroup
        title={t('transactions.fields.status')}
        options={STATUS_OPTIONS}
        getLabel={(status) => t(`transactions.statuses.${status}`)}
        value={filters.status}
        onChange={(status) => updateFilters({ status })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
