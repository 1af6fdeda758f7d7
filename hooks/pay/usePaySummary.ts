import { summarizePay, type PaySummary } from '@/domain/pay/paySummary';
import { useEmployer, useMember } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/auth/useSession';
import { useTodayInTimeZone } from '@/hooks/common/useTodayInTimeZone';
import { combineResults, mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getUnsettledPeriodsSource } from '@/services/firebase/pay';

/** Returns the member's live pay, which moves to a new period at the employer's midnight. */
export function usePaySummary(): QueryResult<PaySummary> {
  const records = combineResults({
    member: useMember(),
    employer: useEmployer(),
    unsettledPeriods: useLiveQuery(getUnsettledPeriodsSource(useSession().memberId)),
  });
  const today = useTodayInTimeZone(records.data?.employer.timeZone);
  return mapResult(records, (data) => summarizePay(data, today));
}
