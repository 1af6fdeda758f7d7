import { useTranslation } from 'react-i18next';
import { getYearMonth } from '@/domain/calendar';
import type { InsightPeriod } from '@/domain/insights/period';
import { formatMonthTitle } from '@/domain/statements/months';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useRangeLabel } from '@/hooks/transactions/useRangeLabel';

interface InsightLabels {
  getPeriodLabel: (period: InsightPeriod) => string;
  /** Formats a positive `share` of at most 1. It never rounds to 0%, nor up to 100%. */
  getShareLabel: (share: number) => string;
}

export function useInsightLabels(): InsightLabels {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const getRangeLabel = useRangeLabel();

  return {
    getPeriodLabel: (period) =>
      period.unit === 'month'
        ? formatMonthTitle(getYearMonth(period.startDate), language)
        : getRangeLabel(period),
    getShareLabel(share) {
      const percent = share === 1 ? 100 : Math.min(99, Math.round(share * 100));
      return percent === 0 ? t('insights.underOnePercent') : t('insights.percent', { percent });
    },
  };
}
