import { randomUUID } from 'node:crypto';
import { cashbackTotals, getCashbackTotalId } from '@/domain/rewards/cashback';
import { getUnpaidCashbackCents, type Authorization } from '@/domain/transactions/authorization';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { providerAccounts } from '../ledger/journal';
import type { Posting } from '../ledger/posting';

/** Returns the posting, if any, that pays or takes back the difference in paid cash back. */
export function buildCashbackPostings(previous: Authorization, current: Authorization): Posting[] {
  const amountCents = current.cashbackPaidCents - previous.cashbackPaidCents;
  if (!current.offer || amountCents === 0) return [];

  return [
    {
      row: {
        id: randomUUID(),
        type: 'cashback',
        amountCents,
        status: 'posted',
        category: 'income',
        merchant: current.offer.brand,
        cashbackRatePct: current.offer.ratePct,
        relatedTransactionId: current.id,
      },
      counterpartyAccount: providerAccounts.cashback,
      // The refund that causes a debit here may have gone entirely to an earlier shortfall.
      allowShortfall: true,
    },
  ];
}

/** Adds the difference between two states of a purchase to the member's total for its brand. */
export async function updateCashbackTotal(
  database: Database,
  transaction: DatabaseTransaction,
  previous: Authorization,
  current: Authorization,
): Promise<void> {
  const { memberId, offer } = current;
  const earnedChangeCents = current.cashbackPaidCents - previous.cashbackPaidCents;
  const pendingChangeCents = getUnpaidCashbackCents(current) - getUnpaidCashbackCents(previous);
  if (!offer || (earnedChangeCents === 0 && pendingChangeCents === 0)) return;

  const id = getCashbackTotalId(memberId, offer.id);
  const { total } = await transaction.read({
    optional: { total: database.getRef(cashbackTotals, id) },
  });
  transaction.set(cashbackTotals, {
    id,
    memberId,
    offerId: offer.id,
    brand: offer.brand,
    earnedCents: (total?.earnedCents ?? 0) + earnedChangeCents,
    pendingCents: (total?.pendingCents ?? 0) + pendingChangeCents,
  });
}
