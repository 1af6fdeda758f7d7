import { getHoldCents, type Authorization } from './authorization';

interface RefundMatch {
  /** The disputed purchase to which the refund is applied. Without one, it is paid in full. */
  purchase: Authorization | undefined;
  /** The disputes that an operator must check. Empty if the match is certain. */
  ambiguousDisputeIds: string[];
}

function isDisputed({ disputeStatus }: Authorization): boolean {
  return disputeStatus === 'open' || disputeStatus === 'approved';
}

/** Returns an upper bound for a refund. It counts a hold, because a refund can precede its capture. */
function getMaxRefundCents(purchase: Authorization): number {
  // After a dispute, `refundedCents` can include an uncertain match, so it excludes no refund.
  const certainRefundCents = purchase.disputeStatus ? 0 : purchase.refundedCents;
  return purchase.capturedCents + getHoldCents(purchase) - certainRefundCents;
}

/**
 * Matches a refund without an `authorizationId` to one of the member's `purchases` at its merchant.
 * The match is certain only if exactly one purchase is large enough for `amountCents`.
 */
export function matchUnlinkedRefund(amountCents: number, purchases: Authorization[]): RefundMatch {
  const candidates = purchases.filter((purchase) => amountCents <= getMaxRefundCents(purchase));
  if (candidates.length === 1) {
    return { purchase: candidates.find(isDisputed), ambiguousDisputeIds: [] };
  }

  const disputedPurchases = purchases.filter(isDisputed);
  const exactMatch = disputedPurchases.find(
    ({ capturedCents, refundedCents, disputeCreditCents }) =>
      amountCents === capturedCents - refundedCents || amountCents === disputeCreditCents,
  );
  return { purchase: exactMatch, ambiguousDisputeIds: disputedPurchases.map(({ id }) => id) };
}
