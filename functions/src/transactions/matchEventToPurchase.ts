import { disputes } from '@/domain/disputes/dispute';
import type { CardEvent } from '@/domain/transactions/cardEvent';
import { matchUnlinkedRefund } from '@/domain/transactions/unlinkedRefund';
import { getIssuerCardId, issuerCards } from '../card/issuerCards';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/paging';
import { cardAuthorizations } from './purchase';

interface PurchaseMatch {
  /** Undefined for an event that is a purchase of its own. */
  authorizationId?: string;
  /** The disputes that a refund may belong to and does not offset. */
  ambiguousDisputeIds?: string[];
}

/**
 * Finds the purchase to which `event` belongs. An event without an `authorizationId` is a purchase
 * of its own, unless it refunds a disputed purchase, which would then be paid twice.
 */
export async function matchEventToPurchase(
  database: Database,
  { type, authorizationId, issuerCardRef, merchant, amountCents }: CardEvent,
): Promise<PurchaseMatch> {
  if (authorizationId) return { authorizationId };
  if (type !== 'refund') return {};
  const issuerCard = await database.findDocument(issuerCards, getIssuerCardId(issuerCardRef));
  if (!issuerCard) return {};

  const purchaseQuery = database
    .getCollection(cardAuthorizations)
    .where('memberId', '==', issuerCard.memberId)
    .where('merchant.id', '==', merchant.id);
  const disputedPurchases = await listDocuments(
    purchaseQuery.where('disputeStatus', 'in', ['open', 'approved']),
  );
  if (disputedPurchases.length === 0) return {};

  const merchantDisputes = await Promise.all(
    disputedPurchases.map(({ id }) => database.getDocument(disputes, id)),
  );
  const { purchase, ambiguousDisputeIds } = matchUnlinkedRefund({
    amountCents,
    purchases: await listDocuments(purchaseQuery),
    duplicateIds: merchantDisputes
      .filter(({ reason }) => reason === 'duplicate')
      .map(({ id }) => id),
  });
  return { authorizationId: purchase?.authorizationId, ambiguousDisputeIds };
}
