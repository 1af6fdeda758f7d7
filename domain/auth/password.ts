import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod/v3';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

const RECENT_SIGN_IN_MINUTES = 5;

export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Returns whether a credential presented at `authenticatedAt` still authorizes a sensitive action. */
export function isSignInRecent(authenticatedAt: Date, now: Date): boolean {
  return now < addMinutes(authenticatedAt, RECENT_SIGN_IN_MINUTES);
}
