import { getHoldCents, getUnrefundedCents, type Authorization } from './authorization';

interface UnlinkedRefund {
  amountCents: number;
  /** Every purchase of the member at the merchant that sent the refund. */
  purchases: Authorization[];
  /** The IDs of the purchases that are disputed as a duplicate charge. */
  duplicateIds: string[];
}

interface RefundMatch {
  /** The disputed purchase to which the refund is applied. Without one, it is paid in full. */
  purchase: Authorization | undefined;
  /** The disputes that the refund may belong to and does not offset. */
  ambiguousDisputeIds: string[];
}

function isDisputed({ disputeStatus }: Authorization): boolean {
  return disputeStatus === 'open' || disputeStatus === 'approved';
}

/** Returns whether a dispute has credited, or can still credit, an amount that no refund has offset. */
function canBePaidTwice(purchase: Authorization): boolean {
  if (purchase.disputeStatus === 'open') return getUnrefundedCents(purchase) > 0;
  return purchase.disputeCreditCents > 0;
}

/** Counts a hold too, because a refund can arrive before its capture. */
function getRefundableCents(purchase: Authorization): number {
  return purchase.capturedCents + getHoldCents(purchase) - purchase.refundedCents;
}

/** Returns the purchases that match `amountCents` exactly, or else all that are large enough. */
function listCandidates({ amountCents, purchases }: UnlinkedRefund): Authorization[] {
  const exactMatches = purchases.filter(
    (purchase) =>
      amountCents === getRefundableCents(purchase) || amountCents === purchase.disputeCreditCents,
  );
  if (exactMatches.length > 0) return exactMatches;
  return purchases.filter((purchase) => amountCents < getRefundableCents(purchase));
}

function choosePurchase(
  candidates: Authorization[],
  { amountCents, duplicateIds }: UnlinkedRefund,
): Authorization | undefined {
  // A duplicate always has an undisputed purchase of the same amount, and a refund of either ends it.
  const duplicate = candidates.find(
    (purchase) =>
      duplicateIds.includes(purchase.id) && amountCents === getRefundableCents(purchase),
  );
  if (duplicate) return duplicate;
  if (!candidates.every(isDisputed)) return undefined;

  // The smallest credit takes back no more than the refund's true purchase would.
  const minCreditCents = Math.min(...candidates.map((purchase) => purchase.disputeCreditCents));
  return candidates.find((purchase) => purchase.disputeCreditCents === minCreditCents);
}

/** Matches a refund without an `authorizationId` to a disputed purchase, in the member's favour. */
export function matchUnlinkedRefund(refund: UnlinkedRefund): RefundMatch {
  const candidates = listCandidates(refund);
  const purchase = choosePurchase(candidates, refund);
  const isFullyOffset = refund.amountCents <= (purchase?.disputeCreditCents ?? 0);
  if (isFullyOffset) return { purchase, ambiguousDisputeIds: [] };

  // A refund above every purchase may combine several of them.
  const possiblePurchases = candidates.length > 0 ? candidates : refund.purchases;
  const ambiguousDisputeIds = possiblePurchases
    .filter((other) => other !== purchase && canBePaidTwice(other))
    .map(({ id }) => id);
  return { purchase, ambiguousDisputeIds };
}
