import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Screen, ScreenHeader, SkeletonRows } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { HistoryList } from '@/components/transactions/HistoryList';
import { spacing } from '@/constants/layout';
import type { InsightPeriod } from '@/domain/insights/period';
import { useScrollOverflow } from '@/hooks/common/useScrollOverflow';
import type { BudgetTarget } from '@/hooks/insights/useBudgetForm';
import { useCategoryInsights, type InsightCategory } from '@/hooks/insights/useInsights';
import { BudgetSheet } from './BudgetSheet';
import { CategorySummary } from './CategorySummary';

interface CategoryScreenProps {
  category: InsightCategory;
  period: InsightPeriod;
}

/** The total, budget and transactions of one category in one period. */
export function CategoryScreen({ category, period }: CategoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const result = useCategoryInsights(period, category);
  const [budgetTarget, setBudgetTarget] = useState<BudgetTarget | null>(null);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const budget = result.data?.budget;
  const isTransfer = category === 'transfer';
  const title = t(isTransfer ? 'insights.transfers.title' : `transactions.categories.${category}`);

  const budgetButton = result.status === 'ready' && !isTransfer && (
    <Button
      variant={budget ? 'secondary' : 'primary'}
      label={t(budget ? 'insights.budget.edit' : 'insights.budget.set')}
      onPress={() => setBudgetTarget({ period: period.unit, categories: [category], budget })}
    />
  );
  const emptyMessage = (
    <AppText variant="detail" tone="muted" align="center" style={styles.emptyMessage}>
      {t('insights.categoryEmpty')}
    </AppText>
  );

  return (
    <Screen
      isScrollable={false}
      isListOverflowing={isOverflowing}
      header={<ScreenHeader title={title} />}
      footer={budgetButton}
    >
      {result.status === 'ready' && (
        <OfflineBanner updatedAt={result.updatedAt} style={styles.inset} />
      )}
      <QueryView fillsScreen result={result} skeleton={<SkeletonRows style={styles.inset} />}>
        {(insights) => (
          <HistoryList
            {...scrollViewProps}
            rows={insights.rows}
            header={<CategorySummary category={category} period={period} insights={insights} />}
            footer={insights.rows.length === 0 ? emptyMessage : undefined}
          />
        )}
      </QueryView>
      <BudgetSheet target={budgetTarget} onClose={() => setBudgetTarget(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter },
  emptyMessage: { paddingVertical: spacing.xxxl },
});
