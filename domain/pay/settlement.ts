import type { Employer } from '@/domain/employers/employer';
import type { Member } from '@/domain/members/member';
import { calculateTakenCents } from './availability';
import type { PayPeriod } from './payPeriod';

type WageTotals = Pick<PayPeriod, 'approvedGrossCents' | 'netPayCents'>;
type SettlementTotals = WageTotals & Pick<PayPeriod, 'advancedCents' | 'carriedInCents'>;
type Settlement = Pick<PayPeriod, 'creditedCents' | 'carryoverCents' | 'unrecoveredCents'>;

/** Returns the net pay that the employer submitted, or else the approved gross. */
export function getWagesCents(totals: WageTotals): number {
  return totals.netPayCents ?? totals.approvedGrossCents;
}

/** Returns whether settling `totals` would pay gross wages for an employer that forbids it. */
export function isNetPayMissing(
  totals: WageTotals,
  employer: Pick<Employer, 'requiresNetPay'>,
): boolean {
  return employer.requiresNetPay && totals.netPayCents === null && totals.approvedGrossCents > 0;
}

/** Splits wages minus advances into a credit or a remainder. At most one of the amounts is above 0. */
export function calculateSettlement(
  totals: SettlementTotals,
  memberStatus: Member['status'],
): Settlement {
  const differenceCents = getWagesCents(totals) - calculateTakenCents(totals);
  const remainderCents = Math.max(0, -differenceCents);
  return {
    creditedCents: Math.max(0, differenceCents),
    carryoverCents: memberStatus === 'active' ? remainderCents : 0,
    unrecoveredCents: memberStatus === 'active' ? 0 : remainderCents,
  };
}
