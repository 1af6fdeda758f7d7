import { getDateInTimeZone } from '@/domain/calendar';
import { listStatementMonths } from '@/domain/statements/months';
import type { Statement } from '@/domain/statements/statement';
import { useEmployer, useMember } from '@/hooks/account/useAccount';
import { useSession } from '@/hooks/auth/useSession';
import { useGateways } from '@/hooks/common/useGateways';
import { useTodayInTimeZone } from '@/hooks/common/useTodayInTimeZone';
import { combineResults, mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useFetchedQuery } from '@/hooks/queries/useFetchedQuery';
import { callFunction } from '@/services/firebase/callables';

/** Returns the months since the member joined, in the employer's time zone, newest first. */
export function useStatementMonths(): QueryResult<string[]> {
  const account = combineResults({ member: useMember(), employer: useEmployer() });
  const today = useTodayInTimeZone(account.data?.employer.timeZone);

  return mapResult(account, ({ member, employer }) =>
    listStatementMonths(getDateInTimeZone(member.createdAt, employer.timeZone), today),
  );
}

export function useStatement(month: string): QueryResult<Statement> {
  const { firebase } = useGateways();
  return useFetchedQuery({
    queryKey: ['statement', useSession().memberId, month],
    fetchData: () => callFunction(firebase, 'getStatement', { month }),
  });
}
