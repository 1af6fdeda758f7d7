import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryIcon, ListRow, ProgressBar } from '@/components/common';
import { sizes, spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import type { CategorySpending } from '@/domain/insights/spending';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useBudgetProgress } from '@/hooks/insights/useBudgetProgress';
import { useInsightLabels } from '@/hooks/insights/useInsightLabels';

interface CategorySpendingRowProps {
  spending: CategorySpending;
  onPress: () => void;
}

export function CategorySpendingRow({
  spending: { category, spentCents, share, budget },
  onPress,
}: CategorySpendingRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatMoney } = useFormatters();
  const { getShareLabel } = useInsightLabels();
  const progress = useBudgetProgress(spentCents, budget);
  // In large text the share would sit on the budget's bar, and read as its label.
  const isShareVisible = share > 0 && !(hasLargeText && progress);

  function getSubtitle(): { subtitle: string; subtitleTone?: Tone } {
    if (spentCents < 0) return { subtitle: t('insights.netRefund') };
    if (progress) return { subtitle: progress.message, subtitleTone: progress.tone };
    return { subtitle: t('insights.budget.set'), subtitleTone: 'accent' };
  }

  return (
    <View>
      <ListRow
        leading={<CategoryIcon category={category} />}
        title={t(`transactions.categories.${category}`)}
        {...getSubtitle()}
        amount={formatMoney(spentCents)}
        caption={isShareVisible ? getShareLabel(share) : null}
        onPress={onPress}
      />
      {progress && <ProgressBar {...progress.barProps} style={styles.bar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: spacing.sm, marginLeft: sizes.touchTarget + spacing.md },
});
