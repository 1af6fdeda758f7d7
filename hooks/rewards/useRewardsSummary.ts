import { summarizeRewards, type RewardsSummary } from '@/domain/rewards/summary';
import { useSession } from '@/hooks/auth/useSession';
import { combineResults, mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getActiveOffersSource, getCashbackTotalsSource } from '@/services/firebase/rewards';

export function useRewardsSummary(): QueryResult<RewardsSummary> {
  const result = combineResults({
    offers: useLiveQuery(getActiveOffersSource()),
    totals: useLiveQuery(getCashbackTotalsSource(useSession().memberId)),
  });
  return mapResult(result, ({ offers, totals }) => summarizeRewards(offers, totals));
}
