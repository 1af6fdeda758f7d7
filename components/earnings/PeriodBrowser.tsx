import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Panel, PeriodStepper, SkeletonRows } from '@/components/common';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useFormatters } from '@/hooks/common/useFormatters';
import { usePeriodEarnings } from '@/hooks/earnings/usePeriodEarnings';
import { useSelectedPeriod } from '@/hooks/earnings/useSelectedPeriod';
import { PaydayBreakdown } from './PaydayBreakdown';
import { PeriodDetails } from './PeriodDetails';
import { PeriodOverview, PeriodOverviewSkeleton } from './PeriodOverview';
import { PeriodWages } from './PeriodWages';

/** Shows one pay period at a time, with a stepper between them. */
export function PeriodBrowser({ summary }: { summary: PaySummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { dates, hasPrevious, isCurrent, selectPrevious, selectNext } = useSelectedPeriod(summary);
  const result = usePeriodEarnings(dates);

  const range = formatDateRange(dates.startDate, dates.endDate);
  const year = dates.endDate.slice(0, 'YYYY'.length);
  // Only the totals of unsettled periods are saved on the phone, not their entries.
  const savedPeriod = [summary.currentPeriod, ...summary.endedPeriods].find(
    ({ startDate }) => startDate === dates.startDate,
  );
  const isShowingSavedPeriod = result.status === 'offline' && savedPeriod !== undefined;
  const hasOverview =
    result.status === 'ready' || result.status === 'loading' || isShowingSavedPeriod;

  return (
    <>
      <Panel style={[styles.panel, !hasOverview && styles.collapsedPanel]}>
        <PeriodStepper
          title={
            isCurrent || summary.today.startsWith(year)
              ? range
              : t('dates.rangeAndYear', { range, year })
          }
          hasPrevious={hasPrevious}
          hasNext={!isCurrent}
          onPrevious={selectPrevious}
          onNext={selectNext}
          style={styles.stepper}
        />
        {result.status === 'loading' && <PeriodOverviewSkeleton />}
        {result.status === 'ready' && <PeriodOverview earnings={result.data} summary={summary} />}
        {isShowingSavedPeriod && <PeriodWages period={savedPeriod} today={summary.today} />}
      </Panel>
      {isShowingSavedPeriod ? (
        <>
          <AppText variant="label" tone="muted" align="center">
            {t('earnings.entriesOffline')}
          </AppText>
          <PaydayBreakdown
            earnings={{ period: savedPeriod, shifts: [], deposits: [], advances: [] }}
            memberStatus={summary.member.status}
          />
        </>
      ) : (
        <QueryView result={result} skeleton={<SkeletonRows />}>
          {(earnings) => <PeriodDetails earnings={earnings} summary={summary} />}
        </QueryView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs },
  collapsedPanel: { paddingBottom: spacing.xs },
  stepper: { marginHorizontal: -spacing.md },
});
