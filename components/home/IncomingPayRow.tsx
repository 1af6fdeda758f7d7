import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCircle, ListRow, Panel } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { PayPeriod } from '@/domain/pay/payPeriod';
import { getPeriodStatus, type PaySummary } from '@/domain/pay/paySummary';
import { calculateSettlement } from '@/domain/pay/settlement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePreferencesStore } from '@/stores/preferencesStore';

interface IncomingPayRowProps {
  /** A period that has ended and is not paid yet. */
  period: PayPeriod;
  summary: PaySummary;
}

export function IncomingPayRow({ period, summary }: IncomingPayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const isHidden = usePreferencesStore((state) => state.isBalanceHidden);
  const { creditedCents } = calculateSettlement(period, summary.member.status);
  const isOverdue = getPeriodStatus(period, summary.today) === 'overdue';

  return (
    <Panel style={styles.panel}>
      <ListRow
        isInPanel
        leading={<IconCircle icon={CalendarClock} tone={isOverdue ? 'warning' : 'positive'} />}
        title={t(isOverdue ? 'home.incomingPay.overdueTitle' : 'home.incomingPay.title')}
        subtitle={t(isOverdue ? 'home.incomingPay.overdue' : 'home.incomingPay.arrival', {
          payday: formatDate(period.payday, 'weekdayMonthDay'),
        })}
        amount={isHidden ? undefined : formatMoney(creditedCents)}
        caption={
          !isHidden && period.netPayCents === null ? t('home.incomingPay.beforeDeductions') : null
        }
        onPress={() => router.navigate(`/earnings?periodStart=${period.startDate}`)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
});
