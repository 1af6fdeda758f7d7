import { limit, where } from 'firebase/firestore';
import { cashbackTotals, type CashbackTotal } from '@/domain/rewards/cashback';
import { partnerOffers, type PartnerOffer } from '@/domain/rewards/offer';
import { createListSource, type LiveSource } from './liveSources';

const MAX_BRAND_COUNT = 500;

export function getActiveOffersSource(): LiveSource<PartnerOffer[]> {
  return createListSource(partnerOffers, {
    key: ['active'],
    constraints: [where('active', '==', true), limit(MAX_BRAND_COUNT)],
    isSaved: true,
  });
}

export function getCashbackTotalsSource(memberId: string): LiveSource<CashbackTotal[]> {
  return createListSource(cashbackTotals, {
    key: ['byMember', memberId],
    constraints: [where('memberId', '==', memberId), limit(MAX_BRAND_COUNT)],
    isSaved: true,
  });
}
