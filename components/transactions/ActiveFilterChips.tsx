import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { DatePreset, DateRange } from '@/domain/transactions/dateRange';
import type { TransactionFilters } from '@/domain/transactions/filters';
import { useRangeLabel } from '@/hooks/transactions/useRangeLabel';

interface ActiveFilterChipsProps {
  filters: TransactionFilters;
  onChange: (filters: TransactionFilters) => void;
}

/** The filters that only the sheet sets, each as a chip that removes it. */
export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const getRangeLabel = useRangeLabel();
  const { dates, category, status } = filters;

  function getDatesLabel(value: DatePreset | DateRange): string {
    return typeof value === 'string'
      ? t(`transactions.filters.datePresets.${value}`)
      : getRangeLabel(value);
  }

  function renderChip(name: keyof TransactionFilters, label: string): ReactElement {
    return (
      <Chip
        icon={X}
        isSelected
        label={label}
        aria-label={t('transactions.filters.remove', { label })}
        onPress={() => onChange({ ...filters, [name]: undefined })}
        style={styles.chip}
      />
    );
  }

  return (
    <View style={styles.row}>
      {dates && renderChip('dates', getDatesLabel(dates))}
      {category && renderChip('category', t(`transactions.categories.${category}`))}
      {status && renderChip('status', t(`transactions.statuses.${status}`))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.gutter,
  },
  chip: { marginTop: spacing.xs },
});
