import { isAtmMcc } from '@/domain/categories';
import { getCashbackCents, getHoldCents, type Authorization } from './authorization';
import type { WalletTransaction } from './transaction';

type RowState = Pick<
  WalletTransaction,
  'status' | 'amountCents' | 'declineReason' | 'releaseReason'
>;

/** The member edits `category`, and the ledger sets `walletId` and `createdAt`. */
type PurchaseRow = Omit<WalletTransaction, 'category' | 'walletId' | 'createdAt'>;

function getRowState(authorization: Authorization): RowState | null {
  const { authorizedCents, capturedCents, declineReason, isExpired } = authorization;
  if (capturedCents > 0) return { status: 'posted', amountCents: -capturedCents };
  if (authorizedCents === 0) return null;
  if (declineReason) return { status: 'failed', amountCents: -authorizedCents, declineReason };

  const holdCents = getHoldCents(authorization);
  if (holdCents > 0) return { status: 'pending', amountCents: -holdCents };
  return {
    status: 'reversed',
    amountCents: -authorizedCents,
    releaseReason: isExpired ? 'hold_expired' : 'merchant_reversal',
  };
}

/** Returns the history row of `authorization`, or null while it has only reversals and refunds. */
export function derivePurchaseRow(authorization: Authorization): PurchaseRow | null {
  const state = getRowState(authorization);
  if (!state) return null;

  const { id, memberId, merchant, refundedCents, disputeCreditCents } = authorization;
  return {
    ...state,
    id,
    memberId,
    type: isAtmMcc(merchant.mcc) ? 'atm' : 'card_purchase',
    merchant: merchant.name,
    merchantId: merchant.id,
    cardLast4: authorization.cardLast4 ?? undefined,
    authorizedCents: authorization.authorizedCents || undefined,
    holdExpiresAt: authorization.holdExpiresAt ?? undefined,
    refundedCents: refundedCents + disputeCreditCents || undefined,
    cashbackCents: getCashbackCents(authorization),
    cashbackRatePct: authorization.offer?.ratePct,
    cashbackDueAt: authorization.cashbackDueAt ?? undefined,
    disputeStatus: authorization.disputeStatus ?? undefined,
  };
}
