import { cards, type Card, type CardStatus } from '@/domain/card/card';
import { getNextCardStatus, type CardAction } from '@/domain/card/cardState';
import { RefusalError } from '@/domain/errors';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';

/** Reads the card that a member's `currentCardId` or `pendingCardId` points at, if there is one. */
export async function readCard(
  database: Database,
  transaction: DatabaseTransaction,
  cardId: string | null,
): Promise<Card | null> {
  if (cardId === null) return null;
  const { card } = await transaction.read({ required: { card: database.getRef(cards, cardId) } });
  return card;
}

/** Writes and returns the status of `card` after `action`, or refuses with `card_state_invalid`. */
export function applyCardAction(
  transaction: DatabaseTransaction,
  card: Card | null,
  action: CardAction,
): CardStatus {
  if (!card) {
    throw new RefusalError('card_state_invalid', `The member has no card that allows ${action}`);
  }
  const status = getNextCardStatus(card.status, action);
  if (!status) {
    throw new RefusalError(
      'card_state_invalid',
      `Card ${card.id} has status ${card.status}, which does not allow ${action}`,
    );
  }
  transaction.update(cards, card.id, { status });
  return status;
}
