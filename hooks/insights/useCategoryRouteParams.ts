import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';
import { calendarDateSchema } from '@/domain/calendar';
import { spendingCategorySchema } from '@/domain/categories';
import { getInsightPeriod, type InsightPeriod } from '@/domain/insights/period';
import type { InsightCategory } from './useInsights';

const paramsSchema = z.object({
  category: spendingCategorySchema.or(z.literal('transfer')),
  unit: z.enum(['week', 'month']),
  startDate: calendarDateSchema,
});

/** Returns the category and period of the route, or null for a malformed link. */
export function useCategoryRouteParams(): {
  category: InsightCategory;
  period: InsightPeriod;
} | null {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  if (!params) return null;
  return { category: params.category, period: getInsightPeriod(params.unit, params.startDate) };
}
