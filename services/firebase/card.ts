import { limit, where } from 'firebase/firestore';
import { cards, type Card, type CardStatus } from '@/domain/card/card';
import { createListSource, type LiveSource } from './liveSources';

const UNREPLACED_STATUSES: CardStatus[] = ['inactive', 'active', 'locked', 'lost'];

/** A member has at most two such cards: the current one and the one that awaits activation. */
export function getUnreplacedCardsSource(memberId: string): LiveSource<Card[]> {
  return createListSource(cards, {
    key: ['unreplaced', memberId],
    constraints: [
      where('memberId', '==', memberId),
      where('status', 'in', UNREPLACED_STATUSES),
      limit(2),
    ],
    isSaved: true,
  });
}
