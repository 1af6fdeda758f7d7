import { RefusalError, type ErrorCode } from '@/domain/errors';
import type { RemainingLimits } from './limits';

/** A bound that has not loaded is left out. The server checks every bound again. */
interface AmountBounds {
  balanceCents?: number;
  limits?: RemainingLimits;
}

/** Returns the refusal of the lowest bound if `amountCents` exceeds it, and otherwise null. */
export function findAmountRefusal(
  amountCents: number,
  { balanceCents = Infinity, limits }: AmountBounds,
): RefusalError | null {
  const [errorCode, availableCents]: [ErrorCode, number] =
    limits && limits.todayCents <= balanceCents
      ? [limits.errorCode, limits.todayCents]
      : ['insufficient_funds', balanceCents];
  if (amountCents <= availableCents) return null;

  return new RefusalError(errorCode, `amountCents ${amountCents} exceeds ${availableCents}`, {
    availableCents,
  });
}
