import { z } from 'zod/v3';

const MAX_ENTERED_CODE_LENGTH = 64;

/** Converts a typed, pasted or scanned code to upper case and removes its spaces and hyphens. */
export function normalizeEnteredCode(text: string): string {
  return text.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

/** A code of any shape, so that the server refuses a malformed code like any other wrong code. */
export const enteredCodeSchema = z
  .string()
  .min(1)
  .max(MAX_ENTERED_CODE_LENGTH)
  .transform(normalizeEnteredCode);
