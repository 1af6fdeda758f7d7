import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailRow, InlineMessage, RowGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { calculateLimitCents } from '@/domain/pay/availability';
import { sumUnapprovedCents } from '@/domain/pay/earnings';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePeriodShifts } from '@/hooks/earnings/usePeriodEarnings';

/** Shows how the available amount follows from the wages of the current period. */
export function AvailabilityBreakdown({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateRange } = useFormatters();
  const { startDate, endDate, approvedGrossCents, advancedCents, carriedInCents } =
    summary.currentPeriod;
  const { earlyAccessPct } = summary.employer;
  const { personalLimitCents } = summary.member.preferences;
  const unapprovedCents = sumUnapprovedCents(usePeriodShifts(startDate).data ?? []);

  return (
    <>
      <RowGroup>
        <DetailRow
          label={t('pay.breakdown.earned', { range: formatDateRange(startDate, endDate) })}
          value={formatMoney(approvedGrossCents)}
        />
        <DetailRow
          label={t(
            personalLimitCents === null ? 'pay.breakdown.limit' : 'pay.breakdown.employerLimit',
            { percentage: earlyAccessPct },
          )}
          value={formatMoney(calculateLimitCents(approvedGrossCents, earlyAccessPct))}
        />
        {personalLimitCents !== null && (
          <DetailRow
            label={t('pay.breakdown.personalLimit')}
            value={formatMoney(personalLimitCents)}
            labelIcon={ChevronRight}
            onPress={() => router.navigate('/settings/personal-limit')}
          />
        )}
        {carriedInCents > 0 && (
          <DetailRow label={t('pay.breakdown.carriedIn')} value={formatMoney(-carriedInCents)} />
        )}
        <DetailRow label={t('pay.breakdown.taken')} value={formatMoney(-advancedCents)} />
        <DetailRow
          label={t('pay.breakdown.available')}
          value={formatMoney(summary.availableCents)}
          isEmphasized
        />
      </RowGroup>
      {unapprovedCents > 0 && (
        <InlineMessage
          tone="muted"
          icon={Clock}
          message={t('pay.breakdown.unapproved', { amount: formatMoney(unapprovedCents) })}
          style={styles.note}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.panel } });
