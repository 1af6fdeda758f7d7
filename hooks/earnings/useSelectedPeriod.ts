import { router, useLocalSearchParams } from 'expo-router';
import { getDateInTimeZone } from '@/domain/calendar';
import { resolveRequestedPeriod } from '@/domain/pay/earnings';
import { getNextPeriod, getPreviousPeriod, type PeriodDates } from '@/domain/pay/paySchedule';
import type { PaySummary } from '@/domain/pay/paySummary';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getEarliestPeriodSource } from '@/services/firebase/pay';

interface SelectedPeriod {
  dates: PeriodDates;
  hasPrevious: boolean;
  isCurrent: boolean;
  selectPrevious: () => void;
  selectNext: () => void;
}

/** The period in the `periodStart` route parameter. Steps stay within the member's history. */
export function useSelectedPeriod(summary: PaySummary): SelectedPeriod {
  const { member, employer, currentPeriod, endedPeriods } = summary;
  const { periodStart } = useLocalSearchParams<{ periodStart?: string }>();
  const [earliestPeriod] = useLiveQuery(getEarliestPeriodSource(member.id)).data ?? endedPeriods;
  const dates = resolveRequestedPeriod(employer, currentPeriod, periodStart);
  const signUpDate = getDateInTimeZone(member.createdAt, employer.timeZone);
  const hasEarlierPay = earliestPeriod !== undefined && earliestPeriod.startDate < dates.startDate;

  function selectPeriod({ startDate }: PeriodDates): void {
    // Without the parameter, the tab follows the current period when a new one starts.
    router.setParams({ periodStart: startDate < currentPeriod.startDate ? startDate : undefined });
  }

  return {
    dates,
    hasPrevious: hasEarlierPay || signUpDate < dates.startDate,
    isCurrent: dates.startDate === currentPeriod.startDate,
    selectPrevious: () => selectPeriod(getPreviousPeriod(employer, dates)),
    selectNext: () => selectPeriod(getNextPeriod(employer, dates)),
  };
}
