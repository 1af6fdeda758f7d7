import { sumCents } from '@/domain/money';
import type { CashbackTotal } from './cashback';
import type { PartnerOffer } from './offer';

export type CashbackAmounts = Pick<CashbackTotal, 'earnedCents' | 'pendingCents'>;

/** An active offer with the member's cash back from it. */
export type MemberOffer = PartnerOffer & CashbackAmounts;

export interface RewardsSummary extends CashbackAmounts {
  /** In descending order of the member's cash back, then of rate. */
  offers: MemberOffer[];
  /** Cash back from offers that have ended, so that the brands add up to the totals. */
  endedOfferTotals: CashbackTotal[];
}

function getCombinedCents({ earnedCents, pendingCents }: CashbackAmounts): number {
  return earnedCents + pendingCents;
}

function compareCashback(first: CashbackAmounts, second: CashbackAmounts): number {
  return getCombinedCents(second) - getCombinedCents(first);
}

export function summarizeRewards(
  activeOffers: PartnerOffer[],
  totals: CashbackTotal[],
): RewardsSummary {
  const totalByOfferId = new Map(totals.map((total) => [total.offerId, total]));
  const activeOfferIds = new Set(activeOffers.map(({ id }) => id));

  return {
    earnedCents: sumCents(totals.map(({ earnedCents }) => earnedCents)),
    pendingCents: sumCents(totals.map(({ pendingCents }) => pendingCents)),
    offers: activeOffers
      .map((offer) => ({
        ...offer,
        earnedCents: totalByOfferId.get(offer.id)?.earnedCents ?? 0,
        pendingCents: totalByOfferId.get(offer.id)?.pendingCents ?? 0,
      }))
      .sort((first, second) => compareCashback(first, second) || second.ratePct - first.ratePct),
    endedOfferTotals: totals
      .filter((total) => !activeOfferIds.has(total.offerId) && getCombinedCents(total) > 0)
      .sort(compareCashback),
  };
}
