import type { Employer } from '@/domain/employers/employer';
import type { Member } from '@/domain/members/member';
import { calculateAvailableCents, calculateTakenCents, MIN_ADVANCE_CENTS } from './availability';
import type { PayPeriod } from './payPeriod';

type AccessRestriction = 'member_inactive' | 'agreement_inactive' | 'early_access_off';

/** Why a member cannot take an advance. */
export type AdvanceBlocker =
  | AccessRestriction
  | 'paused'
  | 'personal_limit_reached'
  | 'carried_over'
  | 'no_approved_shifts'
  | 'below_minimum'
  | 'limit_reached';

/** Returns what rules out advances whatever the member has earned, or null if nothing does. */
export function getAccessRestriction(
  member: Pick<Member, 'status'>,
  employer: Pick<Employer, 'agreementActive' | 'earlyAccessPct'>,
): AccessRestriction | null {
  if (member.status !== 'active') return 'member_inactive';
  if (!employer.agreementActive) return 'agreement_inactive';
  return employer.earlyAccessPct === 0 ? 'early_access_off' : null;
}

/** Returns why the minimum advance is unavailable in `period`, or null if it is available. */
export function getAdvanceBlocker(
  period: PayPeriod,
  earlyAccessPct: number,
  personalLimitCents: number | null,
): AdvanceBlocker | null {
  const availableCents = calculateAvailableCents(period, earlyAccessPct, personalLimitCents);
  if (availableCents >= MIN_ADVANCE_CENTS) return null;

  // The personal limit comes first because another shift does not lift it.
  if (personalLimitCents !== null) {
    if (personalLimitCents < MIN_ADVANCE_CENTS) return 'paused';
    if (personalLimitCents - calculateTakenCents(period) < MIN_ADVANCE_CENTS) {
      return 'personal_limit_reached';
    }
  }
  if (availableCents > 0) return 'below_minimum';
  if (period.advancedCents > 0) return 'limit_reached';
  return period.carriedInCents > 0 ? 'carried_over' : 'no_approved_shifts';
}

/** Returns the further approved wages that make the minimum advance available. `earlyAccessPct` is above 0. */
export function calculateRequiredWagesCents(period: PayPeriod, earlyAccessPct: number): number {
  const requiredLimitCents = calculateTakenCents(period) + MIN_ADVANCE_CENTS;
  const requiredGrossCents = Math.ceil((requiredLimitCents * 100) / earlyAccessPct);
  return Math.max(0, requiredGrossCents - period.approvedGrossCents);
}
