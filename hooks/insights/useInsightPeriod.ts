import { useState } from 'react';
import { addCalendarDays, getLocalDate, type CalendarDate } from '@/domain/calendar';
import { getInsightPeriod, type InsightPeriod, type PeriodUnit } from '@/domain/insights/period';
import { useMember } from '@/hooks/account/useAccount';
import { useFormatters } from '@/hooks/common/useFormatters';

export interface PeriodSelection {
  period: InsightPeriod;
  hasPrevious: boolean;
  hasNext: boolean;
  selectPrevious: () => void;
  selectNext: () => void;
  /** Shows the current period of `unit`. */
  selectUnit: (unit: PeriodUnit) => void;
}

/** The period that Insights shows, from the one in which the member joined to the current one. */
export function useInsightPeriod(): PeriodSelection {
  const { today } = useFormatters();
  const { data: member } = useMember();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const period = getInsightPeriod(unit, selectedDate ?? today);

  return {
    period,
    hasPrevious: member !== undefined && getLocalDate(member.createdAt) < period.startDate,
    hasNext: period.endDate < today,
    selectPrevious: () => setSelectedDate(addCalendarDays(period.startDate, -1)),
    selectNext: () => setSelectedDate(addCalendarDays(period.endDate, 1)),
    selectUnit(nextUnit) {
      setUnit(nextUnit);
      setSelectedDate(null);
    },
  };
}
