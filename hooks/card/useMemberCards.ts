import type { Card } from '@/domain/card/card';
import { useSession } from '@/hooks/auth/useSession';
import { mapResult, type QueryResult } from '@/hooks/queries/queryResult';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getUnreplacedCardsSource } from '@/services/firebase/card';

export interface MemberCards {
  /** The most recently activated card: `active`, `locked` or `lost`. */
  currentCard: Card | null;
  /** The first card or a replacement, until it is activated. */
  pendingCard: Card | null;
}

export function useMemberCards(): QueryResult<MemberCards> {
  const result = useLiveQuery(getUnreplacedCardsSource(useSession().memberId));

  return mapResult(result, (cards) => ({
    currentCard: cards.find(({ status }) => status !== 'inactive') ?? null,
    pendingCard: cards.find(({ status }) => status === 'inactive') ?? null,
  }));
}
