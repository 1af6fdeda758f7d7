import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';

export function addPurchase(member, merchant) {
  const purchase = {
    authorizationId: randomUUID(),
    merchant,
    approvedCents: 0,
    isDeclined: false,
    releasedCents: 0,
    capturedCents: 0,
    refundedCents: 0,
    disputeStatus: null,
    disputeCreditCents: 0,
    cashbackCents: 0,
    holdExpiresAt: null,
    cashbackDueAt: null,
  };
  member.purchases.push(purchase);
  return purchase;
}

export function getHoldCents({ approvedCents, releasedCents, capturedCents }) {
  return capturedCents > 0 ? 0 : Math.max(0, approvedCents - releasedCents);
}

export function getUnrefundedCents({ capturedCents, refundedCents, disputeCreditCents }) {
  return Math.max(0, capturedCents - refundedCents - disputeCreditCents);
}

function getEarnedCashbackCents(purchase) {
  const { cashbackBasisPoints = 0 } = purchase.merchant;
  return Math.floor((getUnrefundedCents(purchase) * cashbackBasisPoints) / 10_000);
}

export function getPurchaseEffectCents(purchase) {
  const { capturedCents, refundedCents, disputeCreditCents, cashbackCents } = purchase;
  const creditCents = refundedCents + disputeCreditCents + cashbackCents;
  return creditCents - capturedCents - getHoldCents(purchase);
}

/** Applies an authorization request, and returns whether it must be approved. */
export function applyAuthorization(purchase, amountCents, { balanceCents, isCardLocked }) {
  if (purchase.isDeclined) return false;
  const { approvedCents, capturedCents } = purchase;
  if (amountCents <= approvedCents || amountCents <= capturedCents) return true;

  const increaseCents =
    capturedCents > 0
      ? amountCents - capturedCents
      : getHoldCents({ ...purchase, approvedCents: amountCents }) - getHoldCents(purchase);
  if (isCardLocked || increaseCents > balanceCents) {
    purchase.isDeclined = approvedCents === 0 && capturedCents === 0;
    return false;
  }
  purchase.approvedCents = amountCents;
  return true;
}

export function applyRefund(purchase, amountCents) {
  purchase.refundedCents += amountCents;
  purchase.disputeCreditCents = Math.max(0, purchase.disputeCreditCents - amountCents);
}

/** Returns the disputed purchases to which the server may apply a refund without an `authorizationId`. */
export function listDisputedMatches(member, merchant, amountCents) {
  const isDisputed = ({ disputeStatus }) => ['open', 'approved'].includes(disputeStatus);
  const purchases = member.purchases.filter((purchase) => purchase.merchant === merchant);
  const candidates = purchases.filter((purchase) => {
    const chargeCents = purchase.capturedCents || getHoldCents(purchase);
    return amountCents <= chargeCents - (purchase.disputeStatus ? 0 : purchase.refundedCents);
  });
  const exactMatches = purchases.filter(({ capturedCents, refundedCents, disputeCreditCents }) =>
    [capturedCents - refundedCents, disputeCreditCents].includes(amountCents),
  );
  return (candidates.length === 1 ? candidates : exactMatches).filter(isDisputed);
}

/** Takes back unearned cash back, and starts or ends the deadlines. Call it after every change. */
export function updateDerivedState(purchase, now) {
  const { holdDays, cashbackDays } = purchase.merchant;
  const earnedCents = getEarnedCashbackCents(purchase);
  purchase.cashbackCents = Math.min(purchase.cashbackCents, earnedCents);

  if (getHoldCents(purchase) === 0) purchase.holdExpiresAt = null;
  else purchase.holdExpiresAt ??= addHours(now, holdDays * 24);

  if (purchase.cashbackCents === earnedCents) purchase.cashbackDueAt = null;
  else purchase.cashbackDueAt ??= addHours(now, cashbackDays * 24);
}

export function applyDeadlines(purchase, now) {
  if (purchase.holdExpiresAt && purchase.holdExpiresAt <= now) {
    purchase.releasedCents = purchase.approvedCents;
  }
  if (purchase.cashbackDueAt && purchase.cashbackDueAt <= now) {
    purchase.cashbackCents = getEarnedCashbackCents(purchase);
  }
  updateDerivedState(purchase, now);
}
