import type { CardEvent } from '@/domain/transactions/cardEvent';
import { matchUnlinkedRefund } from '@/domain/transactions/unlinkedRefund';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import { cardAuthorizations } from './purchase';

/**
 * Returns the `authorizationId` of the purchase to which an event belongs. An event without one is a
 * purchase of its own, unless it refunds a disputed purchase, which would then be paid twice.
 */
export async function matchEventToPurchase(
  { database, logger }: Dependencies,
  transaction: DatabaseTransaction,
  { type, authorizationId, merchant, amountCents }: CardEvent,
  { eventId, memberId }: { eventId: string; memberId: string },
): Promise<string> {
  if (authorizationId) return authorizationId;
  if (type !== 'refund') return eventId;

  // Read in `transaction`, so that two concurrent refunds cannot match the same credit.
  const purchases = await transaction.list(
    database
      .getCollection(cardAuthorizations)
      .where('memberId', '==', memberId)
      .where('merchant.id', '==', merchant.id),
  );
  const { purchase, ambiguousDisputeIds } = matchUnlinkedRefund(amountCents, purchases);
  if (ambiguousDisputeIds.length > 0) {
    // Logged before the commit: a rerun can repeat the alert, but a crash cannot lose it.
    logger.error(`Refund ${eventId} cannot be matched with certainty`, {
      memberId,
      amountCents,
      disputeIds: ambiguousDisputeIds,
      appliedDisputeId: purchase?.id ?? null,
    });
  }
  return purchase?.authorizationId ?? eventId;
}
