import type { Dispute } from '@/domain/disputes/dispute';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getDisputeSource } from '@/services/firebase/disputes';

export function useDispute(transactionId: string): QueryResult<Dispute> {
  return useLiveQuery(getDisputeSource(transactionId));
}
