import type { CalendarDate } from '@/domain/calendar';
import { advances } from '@/domain/pay/advance';
import type { PeriodEarnings } from '@/domain/pay/earnings';
import { employerDeposits } from '@/domain/pay/employerDeposit';
import { createEmptyPayPeriod } from '@/domain/pay/payPeriod';
import type { PeriodDates } from '@/domain/pay/paySchedule';
import { shifts, type Shift } from '@/domain/pay/shift';
import { useSession } from '@/hooks/auth/useSession';
import { combineResults, mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getPayPeriodSource, getPeriodRecordsSource } from '@/services/firebase/pay';

export function usePeriodShifts(startDate: CalendarDate): QueryResult<Shift[]> {
  return useLiveQuery(getPeriodRecordsSource(shifts, useSession().memberId, startDate));
}

export function usePeriodEarnings(dates: PeriodDates): QueryResult<PeriodEarnings> {
  const { memberId, employerId } = useSession();
  const { startDate } = dates;

  return combineResults({
    period: mapResult(
      useLiveQuery(getPayPeriodSource(memberId, startDate)),
      ([period]) => period ?? createEmptyPayPeriod({ id: memberId, employerId }, dates),
    ),
    shifts: usePeriodShifts(startDate),
    deposits: useLiveQuery(getPeriodRecordsSource(employerDeposits, memberId, startDate)),
    advances: useLiveQuery(getPeriodRecordsSource(advances, memberId, startDate)),
  });
}
