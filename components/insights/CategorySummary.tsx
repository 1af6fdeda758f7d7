import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, CategoryIcon, ProgressBar } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { InsightPeriod } from '@/domain/insights/period';
import { useBudgetProgress } from '@/hooks/insights/useBudgetProgress';
import { useInsightLabels } from '@/hooks/insights/useInsightLabels';
import type { CategoryInsights, InsightCategory } from '@/hooks/insights/useInsights';

interface CategorySummaryProps {
  category: InsightCategory;
  period: InsightPeriod;
  insights: CategoryInsights;
}

export function CategorySummary({
  category,
  period,
  insights: { totalCents, budget },
}: CategorySummaryProps): ReactElement {
  const { getPeriodLabel } = useInsightLabels();
  const progress = useBudgetProgress(totalCents, budget);

  return (
    <View style={styles.summary}>
      <CategoryIcon category={category} size={72} />
      <View>
        <Amount cents={totalCents} align="center" />
        <AppText variant="label" tone="muted" align="center">
          {getPeriodLabel(period)}
        </AppText>
      </View>
      {progress && (
        <View style={styles.budget}>
          <ProgressBar {...progress.barProps} />
          <AppText variant="label" tone={progress.tone} align="center">
            {progress.message}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  budget: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.md },
});
