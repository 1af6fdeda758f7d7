import { useTranslation } from 'react-i18next';
import { getToneColor, type Tone } from '@/constants/theme';
import { getBudgetStatus, type BudgetStatus } from '@/domain/insights/budgetStatus';
import type { Budget } from '@/domain/transactions/budget';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTheme } from '@/hooks/common/useTheme';

const toneByStatus: Record<BudgetStatus, Tone> = {
  within: 'muted',
  nearlyReached: 'warning',
  reached: 'warning',
  exceeded: 'negative',
};

interface BudgetProgress {
  message: string;
  tone: Tone;
  barProps: { progress: number; label: string; color: string };
}

/** Describes `spentCents` against `budget`, or returns null if there is no budget. */
export function useBudgetProgress(
  spentCents: number,
  budget: Budget | undefined,
): BudgetProgress | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatShortMoney } = useFormatters();
  if (!budget) return null;

  const { category, limitCents } = budget;
  // A refund of an earlier period's purchase does not raise the limit.
  const usedCents = Math.max(0, spentCents);
  const status = getBudgetStatus(usedCents, limitCents);
  const tone = toneByStatus[status];

  return {
    tone,
    message: t(`insights.budget.statuses.${status}`, {
      difference: formatMoney(Math.abs(limitCents - usedCents)),
      limit: formatShortMoney(limitCents),
    }),
    barProps: {
      progress: usedCents / limitCents,
      label: t('insights.budget.progressLabel', {
        category: t(`transactions.categories.${category}`),
      }),
      color: status === 'within' ? colors.category[category] : getToneColor(colors, tone),
    },
  };
}
