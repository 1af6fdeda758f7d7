import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { isSignInRecent } from '@/domain/auth/password';

const LOCK_TIMEOUT_MS = minutesToMilliseconds(5);

/** Anyone can set the wall clock, and the monotonic clock can pause while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/** Returns true after five minutes on either clock, or if the wall clock was set before `start`. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}

/** An `enteredAtMs` after `nowMs` means that the clock was set backwards, so it is not recent. */
export function isPasswordEntryRecent(enteredAtMs: number | null, nowMs: number): boolean {
  if (enteredAtMs === null || enteredAtMs > nowMs) return false;
  return isSignInRecent(new Date(enteredAtMs), new Date(nowMs));
}
