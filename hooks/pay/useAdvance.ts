import type { Advance } from '@/domain/pay/advance';
import { useSession } from '@/hooks/auth/useSession';
import { mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getAdvanceSource } from '@/services/firebase/pay';

/** The data is null if the member has no advance with `advanceId`. */
export function useAdvance(advanceId: string): QueryResult<Advance | null> {
  const result = useLiveQuery(getAdvanceSource(useSession().memberId, advanceId));
  return mapResult(result, ([advance]) => advance ?? null);
}
