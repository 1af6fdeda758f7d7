import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CategoryIcon, EmptyState, ListRow, RowGroup } from '@/components/common';
import { spendingCategorySchema } from '@/domain/categories';
import type { InsightPeriod } from '@/domain/insights/period';
import { isInRange } from '@/domain/transactions/dateRange';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { BudgetTarget } from '@/hooks/insights/useBudgetForm';
import type { InsightCategory, Insights } from '@/hooks/insights/useInsights';
import { BudgetSheet } from './BudgetSheet';
import { CategorySpendingRow } from './CategorySpendingRow';
import { PeriodComparison } from './PeriodComparison';
import { SpendingChart } from './SpendingChart';

interface InsightsOverviewProps {
  period: InsightPeriod;
  insights: Insights;
}

export function InsightsOverview({ period, insights }: InsightsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatMoney } = useFormatters();
  const [budgetTarget, setBudgetTarget] = useState<BudgetTarget | null>(null);
  const { unit, startDate } = period;
  const { categories, spentCents, comparisonSpentCents, sentCents } = insights;
  const isCurrentPeriod = isInRange(today, period);
  const unbudgetedCategories = spendingCategorySchema.options.filter(
    (category) => !categories.some(({ budget }) => budget?.category === category),
  );

  function openCategory(category: InsightCategory): void {
    router.push(`/insights/${category}?unit=${unit}&startDate=${startDate}`);
  }

  return (
    <>
      <SpendingChart
        // A new `key` restarts the chart's animation for each period.
        key={`${unit}:${startDate}`}
        categories={categories}
        totalLabel={t(`insights.spent.${isCurrentPeriod ? unit : 'past'}`)}
        totalCents={spentCents}
        onSelect={openCategory}
      />
      {(spentCents !== 0 || comparisonSpentCents !== 0) && (
        <PeriodComparison insights={insights} unit={unit} isCurrentPeriod={isCurrentPeriod} />
      )}
      {categories.length === 0 ? (
        <EmptyState
          illustration={null}
          title={t('insights.emptyTitle')}
          message={t('insights.emptyMessage')}
        />
      ) : (
        <View>
          {categories.map((spending) => (
            <CategorySpendingRow
              key={spending.category}
              spending={spending}
              onPress={() => openCategory(spending.category)}
            />
          ))}
        </View>
      )}
      {sentCents > 0 && (
        <RowGroup>
          <ListRow
            isInPanel
            leading={<CategoryIcon category="transfer" size={36} />}
            title={t('insights.transfers.title')}
            subtitle={t('insights.transfers.subtitle')}
            amount={formatMoney(sentCents)}
            onPress={() => openCategory('transfer')}
          />
        </RowGroup>
      )}
      {unbudgetedCategories.length > 0 && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('insights.budget.add')}
          onPress={() => setBudgetTarget({ period: unit, categories: unbudgetedCategories })}
        />
      )}
      <BudgetSheet target={budgetTarget} onClose={() => setBudgetTarget(null)} />
    </>
  );
}
