import type { Advance } from './advance';
import { MIN_ADVANCE_CENTS } from './availability';
import type { PayPeriod } from './payPeriod';
import { calculateSettlement } from './settlement';

export const ADVANCE_PRESETS_CENTS = [2_000, 5_000, 10_000] as const;

export type AdvanceAmountError = 'invalid' | 'below_minimum' | 'exceeds_available';

/** Returns why the server would refuse `amountCents`, which is null for text that is not an amount. */
export function getAdvanceAmountError(
  amountCents: number | null,
  availableCents: number,
): AdvanceAmountError | null {
  if (amountCents === null) return 'invalid';
  if (amountCents < MIN_ADVANCE_CENTS) return 'below_minimum';
  return amountCents > availableCents ? 'exceeds_available' : null;
}

/** Returns the amount that Get pay opens with. It is low so that the app never suggests taking more. */
export function getInitialAdvanceCents(availableCents: number): number {
  return Math.min(ADVANCE_PRESETS_CENTS[0], availableCents);
}

/** Returns the part of `advance` that repaid a card shortfall. A wallet with a shortfall has a balance of 0. */
export function calculateRepaymentCents(
  advance: Pick<Advance, 'amountCents' | 'balanceAfterCents'>,
): number {
  return Math.max(0, advance.amountCents - advance.balanceAfterCents);
}

/** Returns how `period` would settle after a further advance of `amountCents`. */
export function previewSettlement(
  period: PayPeriod,
  amountCents: number,
): ReturnType<typeof calculateSettlement> {
  return calculateSettlement(
    { ...period, advancedCents: period.advancedCents + amountCents },
    'active',
  );
}
