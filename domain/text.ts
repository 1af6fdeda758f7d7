import { z } from 'zod/v3';

// Control characters, and unpaired surrogates, which cannot be encoded as UTF-8.
const INVALID_IN_LINE_PATTERN = /[\p{Cc}\p{Cs}]/u;
const INVALID_IN_BODY_PATTERN = /(?![\t\r\n])[\p{Cc}\p{Cs}]/u;

function createTrimmedTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** Returns a schema for one trimmed, non-empty line of at most `maxLength` characters. */
export function createLineSchema(maxLength: number): z.ZodEffects<z.ZodString> {
  return createTrimmedTextSchema(maxLength).refine(
    (text) => !INVALID_IN_LINE_PATTERN.test(text),
    'Expected one line of printable text',
  );
}

/** Like `createLineSchema`, but allows tabs and line breaks. */
export function createBodySchema(maxLength: number): z.ZodEffects<z.ZodString> {
  return createTrimmedTextSchema(maxLength).refine(
    (text) => !INVALID_IN_BODY_PATTERN.test(text),
    'Expected printable text',
  );
}

export const MAX_NAME_LENGTH = 80;
export const nameSchema = createLineSchema(MAX_NAME_LENGTH);

export const uuidSchema = z.string().uuid().toLowerCase();

/** An identifier chosen by an employer or a provider. `buildDocumentId` makes it safe in a path. */
export const externalIdSchema = createLineSchema(128);

/** Removes accents, case and punctuation, so that "st johns" matches "St. John’s". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}.'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
