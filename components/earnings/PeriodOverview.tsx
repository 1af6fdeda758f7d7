import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, Divider, Skeleton } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { sumCents } from '@/domain/money';
import { calculateTakenCents } from '@/domain/pay/availability';
import { calculateDailyWages, sumApprovedHours, type PeriodEarnings } from '@/domain/pay/earnings';
import { calculatePaydayBreakdown } from '@/domain/pay/paydayBreakdown';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useHoursFormatter } from '@/hooks/earnings/useHoursFormatter';
import { DailyWagesChart } from './DailyWagesChart';
import { PeriodStatusBadge } from './PeriodStatusBadge';

interface PeriodOverviewProps {
  earnings: PeriodEarnings;
  summary: PaySummary;
}

export function PeriodOverview({ earnings, summary }: PeriodOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatHours = useHoursFormatter();
  const { period, shifts, deposits } = earnings;
  const totals = [
    { name: 'deposits', cents: sumCents(deposits.map(({ amountCents }) => amountCents)) },
    { name: 'taken', cents: calculateTakenCents(period) },
    {
      name: period.status === 'settled' ? 'paid' : 'left',
      cents: calculatePaydayBreakdown(period, shifts, summary.member.status).creditedCents,
    },
  ] as const;

  return (
    <View style={styles.overview}>
      <View style={styles.wages}>
        <View accessible style={styles.amount}>
          <AppText variant="caption" tone="muted">
            {t('earnings.approvedWages', { hours: formatHours(sumApprovedHours(shifts)) })}
          </AppText>
          <Amount cents={period.approvedGrossCents} size="small" />
        </View>
        <PeriodStatusBadge period={period} today={summary.today} />
      </View>
      <DailyWagesChart
        key={period.id}
        days={calculateDailyWages(period, shifts)}
        today={summary.today}
      />
      <Divider />
      <View style={styles.totals}>
        {totals.map(({ name, cents }) => (
          <View key={name} accessible>
            <AppText variant="caption" tone="muted">
              {t(`earnings.totals.${name}`)}
            </AppText>
            <AppText variant="detail" weight="semibold">
              {formatMoney(cents)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function PeriodOverviewSkeleton(): ReactElement {
  return (
    <View style={styles.overview}>
      <Skeleton width={170} height={60} radius={radii.field} />
      <Skeleton height={100} radius={radii.field} />
      <Skeleton height={36} radius={radii.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14 },
  wages: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  amount: { maxWidth: '100%' },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
});
