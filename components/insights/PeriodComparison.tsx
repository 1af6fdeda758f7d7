import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PeriodUnit } from '@/domain/insights/period';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Insights } from '@/hooks/insights/useInsights';
import { useRangeLabel } from '@/hooks/transactions/useRangeLabel';

const appearanceByTrend = {
  less: { icon: TrendingDown, tone: 'positive' },
  more: { icon: TrendingUp, tone: 'warning' },
  same: { icon: Equal, tone: 'muted' },
} as const;

interface PeriodComparisonProps {
  insights: Insights;
  unit: PeriodUnit;
  isCurrentPeriod: boolean;
}

function getTrend(differenceCents: number): keyof typeof appearanceByTrend {
  if (differenceCents === 0) return 'same';
  return differenceCents < 0 ? 'less' : 'more';
}

/** The difference from the prior period, and that period's total. */
export function PeriodComparison({
  insights: { spentCents, comparisonSpentCents, comparisonRange },
  unit,
  isCurrentPeriod,
}: PeriodComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getRangeLabel = useRangeLabel();
  const differenceCents = spentCents - comparisonSpentCents;
  const trend = getTrend(differenceCents);

  return (
    <View style={styles.comparison}>
      <Badge
        {...appearanceByTrend[trend]}
        label={t(`insights.comparison.${trend}`, {
          amount: formatMoney(Math.abs(differenceCents)),
          reference: t(`insights.comparison.${isCurrentPeriod ? 'current' : 'past'}.${unit}`),
        })}
      />
      <AppText variant="caption" tone="muted" align="center">
        {t('insights.comparison.priorTotal', {
          amount: formatMoney(comparisonSpentCents),
          range: getRangeLabel(comparisonRange),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ comparison: { gap: spacing.sm } });
