import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { CalendarDate } from '@/domain/calendar';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import { useHoursFormatter } from '@/hooks/earnings/useHoursFormatter';
import { PeriodStatusBadge } from './PeriodStatusBadge';

interface PeriodWagesProps {
  period: PayPeriod;
  today: CalendarDate;
  /** Undefined while the period's shifts are not loaded. */
  approvedHours?: number;
}

export function PeriodWages({ period, today, approvedHours }: PeriodWagesProps): ReactElement {
  const { t } = useTranslation();
  const formatHours = useHoursFormatter();

  return (
    <View style={styles.wages}>
      <View accessible style={styles.amount}>
        <AppText variant="caption" tone="muted">
          {t('earnings.approvedWages')}
          {approvedHours !== undefined && ` · ${formatHours(approvedHours)}`}
        </AppText>
        <Amount cents={period.approvedGrossCents} size="small" />
      </View>
      <PeriodStatusBadge period={period} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  wages: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  amount: { maxWidth: '100%' },
});
