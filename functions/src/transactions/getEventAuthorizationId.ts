import type { CardEvent } from '@/domain/transactions/cardEvent';
import { getIssuerCardId, issuerCards } from '../card/issuerCards';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/paging';
import { cardAuthorizations } from './purchase';

/**
 * Returns the `authorizationId` of the purchase to which `event` belongs. An event without one is a
 * purchase of its own, unless it refunds a disputed purchase, which would then be paid twice.
 */
export async function getEventAuthorizationId(
  database: Database,
  eventId: string,
  event: CardEvent,
): Promise<string> {
  if (event.authorizationId) return event.authorizationId;
  if (event.type !== 'refund') return eventId;
  return (await findDisputedAuthorizationId(database, event)) ?? eventId;
}

/** Matches the exact amount only, so that the refund of another purchase does not offset a credit. */
async function findDisputedAuthorizationId(
  database: Database,
  { issuerCardRef, merchant, amountCents }: CardEvent,
): Promise<string | undefined> {
  const issuerCard = await database.findDocument(issuerCards, getIssuerCardId(issuerCardRef));
  if (!issuerCard) return undefined;

  const disputedPurchases = await listDocuments(
    database
      .getCollection(cardAuthorizations)
      .where('memberId', '==', issuerCard.memberId)
      .where('merchant.id', '==', merchant.id)
      .where('disputeStatus', 'in', ['open', 'approved']),
  );
  return disputedPurchases.find(
    ({ capturedCents, refundedCents, disputeCreditCents }) =>
      amountCents === capturedCents - refundedCents || amountCents === disputeCreditCents,
  )?.authorizationId;
}
