import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { CalendarDate } from '@/domain/calendar';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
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
  const isNarrow = useIsNarrowWindow();
  const formatHours = useHoursFormatter();

  return (
    <View style={styles.wages}>
      <View accessible style={[styles.amount, isNarrow && styles.fullWidth]}>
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  amount: { maxWidth: '100%' },
  fullWidth: { width: '100%' },
});
