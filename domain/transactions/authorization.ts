import { addHours } from 'date-fns/addHours';
import { z } from 'zod/v3';
import type { CardStatus } from '@/domain/card/card';
import { isAtmMcc, isLodgingOrCarRentalMcc } from '@/domain/categories';
import { timestampSchema } from '@/domain/collection';
import { disputeStatusSchema } from '@/domain/disputes/dispute';
import { centsSchema } from '@/domain/money';
import { calculateCashbackCents } from '@/domain/rewards/cashback';
import { partnerOfferSchema, type PartnerOffer } from '@/domain/rewards/offer';
import { merchantSchema } from './cardEvent';
import { declineReasonSchema, type DeclineReason } from './transaction';

export const HOLD_DAYS = 7;
export const LODGING_AND_CAR_RENTAL_HOLD_DAYS = 31;
const HOURS_PER_DAY = 24;

const offerTermsSchema = partnerOfferSchema.pick({
  id: true,
  brand: true,
  ratePct: true,
  settlementWindowDays: true,
});

/** The totals of all events with one `authorizationId`. A total does not depend on the event order. */
export const authorizationSchema = z.object({
  /** Also the ID of the purchase row. */
  id: z.string(),
  memberId: z.string(),
  /** The issuer's ID of the purchase. */
  authorizationId: z.string(),
  merchant: merchantSchema,
  cardLast4: z.string().nullable(),
  /** The partner's terms on the day of purchase. */
  offer: offerTermsSchema.nullable(),

  /** The requested amount, also if it was declined. */
  authorizedCents: centsSchema,
  declineReason: declineReasonSchema.nullable(),
  /** The part of the hold that reversals or its expiry have released. */
  reversedCents: centsSchema,
  isExpired: z.boolean(),
  capturedCents: centsSchema,
  refundedCents: centsSchema,
  /** Refund rows that were written before the purchase row existed. */
  earlyRefundIds: z.array(z.string()),
  disputeStatus: disputeStatusSchema.nullable(),
  /** The part of a dispute's credit that no later refund has offset. */
  disputeCreditCents: centsSchema,
  cashbackPaidCents: centsSchema,

  // The scheduled jobs query these deadlines, so each is null unless its job has work to do.
  holdExpiresAt: timestampSchema.nullable(),
  cashbackDueAt: timestampSchema.nullable(),
});
export type Authorization = z.infer<typeof authorizationSchema>;

/** Returns the totals before the first event. `offer` is the merchant's offer at that time. */
export function createAuthorization(
  fields: Pick<Authorization, 'id' | 'memberId' | 'authorizationId' | 'merchant' | 'cardLast4'>,
  offer: PartnerOffer | null,
): Authorization {
  const earnsCashback = offer?.active && !isAtmMcc(fields.merchant.mcc);
  return {
    ...fields,
    offer: earnsCashback ? offerTermsSchema.parse(offer) : null,
    authorizedCents: 0,
    declineReason: null,
    reversedCents: 0,
    isExpired: false,
    capturedCents: 0,
    refundedCents: 0,
    earlyRefundIds: [],
    disputeStatus: null,
    disputeCreditCents: 0,
    cashbackPaidCents: 0,
    holdExpiresAt: null,
    cashbackDueAt: null,
  };
}

/** Returns the amount on hold. The first capture replaces the whole hold. */
export function getHoldCents(authorization: Authorization): number {
  if (authorization.declineReason || authorization.capturedCents > 0) return 0;
  return Math.max(0, authorization.authorizedCents - authorization.reversedCents);
}

/** Returns the captured amount that neither a refund nor a dispute has returned. */
export function getUnrefundedCents(authorization: Authorization): number {
  const { capturedCents, refundedCents, disputeCreditCents } = authorization;
  return Math.max(0, capturedCents - refundedCents - disputeCreditCents);
}

/** Returns the cash back of the purchase, whether or not it has been paid. */
export function getCashbackCents(authorization: Authorization): number {
  return calculateCashbackCents(
    getUnrefundedCents(authorization),
    authorization.offer?.ratePct ?? 0,
  );
}

export function getUnpaidCashbackCents(authorization: Authorization): number {
  return getCashbackCents(authorization) - authorization.cashbackPaidCents;
}

interface AuthorizationRequest {
  amountCents: number;
  cardStatus: CardStatus;
  balanceCents: number;
}

/** Returns the funds that raising the authorized total to `amountCents` needs. */
function getRequiredCents(authorization: Authorization, amountCents: number): number {
  // Nothing is on hold after a capture, so the whole uncaptured part needs funds.
  if (authorization.capturedCents > 0) return amountCents - authorization.capturedCents;
  const holdCents = getHoldCents({ ...authorization, authorizedCents: amountCents });
  return holdCents - getHoldCents(authorization);
}

/**
 * Returns why the request is declined, or null to approve it. A repeated request gets the first
 * decision, and one above the authorized and captured totals needs an active card and funds.
 */
export function findDeclineReason(
  authorization: Authorization,
  { amountCents, cardStatus, balanceCents }: AuthorizationRequest,
): DeclineReason | null {
  const { declineReason, authorizedCents, capturedCents } = authorization;
  if (declineReason) return declineReason;
  if (amountCents <= Math.max(authorizedCents, capturedCents)) return null;
  if (cardStatus !== 'active') return `card_${cardStatus}`;
  return getRequiredCents(authorization, amountCents) > balanceCents ? 'insufficient_funds' : null;
}

function getHoldExpiry(authorization: Authorization, now: Date): Date | null {
  if (getHoldCents(authorization) === 0) return null;
  const dayCount = isLodgingOrCarRentalMcc(authorization.merchant.mcc)
    ? LODGING_AND_CAR_RENTAL_HOLD_DAYS
    : HOLD_DAYS;
  return authorization.holdExpiresAt ?? addHours(now, dayCount * HOURS_PER_DAY);
}

function getCashbackDueTime(authorization: Authorization, now: Date): Date | null {
  const { offer, cashbackDueAt } = authorization;
  if (!offer || getUnpaidCashbackCents(authorization) <= 0) return null;
  return cashbackDueAt ?? addHours(now, offer.settlementWindowDays * HOURS_PER_DAY);
}

/** Applies `changes`, then updates the deadlines and takes back cash back that is no longer earned. */
export function updateAuthorization(
  previous: Authorization,
  changes: Partial<Authorization>,
  now: Date,
): Authorization {
  const authorization = { ...previous, ...changes };
  return {
    ...authorization,
    cashbackPaidCents: Math.min(authorization.cashbackPaidCents, getCashbackCents(authorization)),
    holdExpiresAt: getHoldExpiry(authorization, now),
    cashbackDueAt: getCashbackDueTime(authorization, now),
  };
}
