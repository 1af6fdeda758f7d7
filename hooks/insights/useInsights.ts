import type { SpendingCategory } from '@/domain/categories';
import { getComparisonRange, getPriorPeriod, type InsightPeriod } from '@/domain/insights/period';
import {
  groupByCategory,
  selectSentTransfers,
  selectSpending,
  sumOutflowCents,
  type CategorySpending,
} from '@/domain/insights/spending';
import type { Budget } from '@/domain/transactions/budget';
import type { DateRange } from '@/domain/transactions/dateRange';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useSession } from '@/hooks/auth/useSession';
import { useFormatters } from '@/hooks/common/useFormatters';
import { combineResults, mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getBudgetsSource, getInsightRowsSource } from '@/services/firebase/insights';

export interface Insights {
  spentCents: number;
  categories: CategorySpending[];
  sentCents: number;
  comparisonRange: DateRange;
  comparisonSpentCents: number;
}

/** A line of Insights that opens its transactions. */
export type InsightCategory = SpendingCategory | 'transfer';

export interface CategoryInsights {
  rows: WalletTransaction[];
  totalCents: number;
  budget?: Budget;
}

export function useInsights(period: InsightPeriod): QueryResult<Insights> {
  const { memberId } = useSession();
  const comparisonRange = getComparisonRange(period, useFormatters().today);
  const result = combineResults({
    rows: useLiveQuery(getInsightRowsSource(memberId, period)),
    priorRows: useLiveQuery(getInsightRowsSource(memberId, getPriorPeriod(period))),
    budgets: useLiveQuery(getBudgetsSource(memberId, period.unit)),
  });

  return mapResult(result, ({ rows, priorRows, budgets }) => {
    const spendingRows = selectSpending(rows, period);
    return {
      spentCents: sumOutflowCents(spendingRows),
      categories: groupByCategory(spendingRows, budgets),
      sentCents: sumOutflowCents(selectSentTransfers(rows, period)),
      comparisonRange,
      comparisonSpentCents: sumOutflowCents(selectSpending(priorRows, comparisonRange)),
    };
  });
}

/** The rows behind one line of Insights. It shares the queries of `useInsights`. */
export function useCategoryInsights(
  period: InsightPeriod,
  category: InsightCategory,
): QueryResult<CategoryInsights> {
  const { memberId } = useSession();
  const result = combineResults({
    periodRows: useLiveQuery(getInsightRowsSource(memberId, period)),
    budgets: useLiveQuery(getBudgetsSource(memberId, period.unit)),
  });

  return mapResult(result, ({ periodRows, budgets }) => {
    const rows =
      category === 'transfer'
        ? selectSentTransfers(periodRows, period)
        : selectSpending(periodRows, period).filter((row) => row.category === category);
    return {
      rows,
      totalCents: sumOutflowCents(rows),
      budget: budgets.find((budget) => budget.category === category),
    };
  });
}
