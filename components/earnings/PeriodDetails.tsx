import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, SectionHeader } from '@/components/common';
import { OverduePaydayBanner } from '@/components/pay/OverduePaydayBanner';
import { spacing } from '@/constants/layout';
import { listEarningsEntries, type PeriodEarnings } from '@/domain/pay/earnings';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';
import { EarningsEntryRow } from './EarningsEntryRow';
import { PaydayBreakdown } from './PaydayBreakdown';

interface PeriodDetailsProps {
  earnings: PeriodEarnings;
  summary: PaySummary;
}

/** The entries and the payday of a period. A period that has ended shows its payday first. */
export function PeriodDetails({ earnings, summary }: PeriodDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isTall = useIsTallWindow();
  const entries = listEarningsEntries(earnings);
  const isCurrent = earnings.period.id === summary.currentPeriod.id;
  const earlyAccessPct = isCurrent && summary.hasEarlyAccess ? summary.employer.earlyAccessPct : 0;
  const breakdown = <PaydayBreakdown earnings={earnings} memberStatus={summary.member.status} />;

  return (
    <>
      {earnings.period.startDate === summary.nextPaydayPeriod?.startDate && (
        <OverduePaydayBanner summary={summary} />
      )}
      {!isCurrent && breakdown}
      {entries.length === 0 ? (
        <EmptyState
          title={t(isCurrent ? 'earnings.empty.currentTitle' : 'earnings.empty.pastTitle')}
          message={t(isCurrent ? 'earnings.empty.currentMessage' : 'earnings.empty.pastMessage')}
          illustration={isTall ? undefined : null}
        />
      ) : (
        <View>
          {!isCurrent && <SectionHeader title={t('earnings.activity')} style={styles.heading} />}
          {entries.map((entry) => (
            <EarningsEntryRow key={entry.record.id} entry={entry} earlyAccessPct={earlyAccessPct} />
          ))}
        </View>
      )}
      {isCurrent && breakdown}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingTop: spacing.md },
});
