import { z } from 'zod/v3';
import { contactSchema, isEmailContact } from '@/domain/contact';
import { createLineSchema } from '@/domain/text';

/** firestore.rules has the same bound. */
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_EMAIL_SUBJECT_LENGTH = 100;
export const MAX_EMAIL_BODY_LENGTH = 5000;

// Unpaired surrogates, and control characters other than a tab or a line break.
const NON_PRINTABLE_PATTERN = /(?![\t\r\n])[\p{Cc}\p{Cs}]/u;

/** Returns a schema for trimmed, non-empty text of at most `maxLength` characters, on any number of lines. */
export function createBodySchema(maxLength: number): z.ZodEffects<z.ZodString> {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !NON_PRINTABLE_PATTERN.test(text), 'Expected printable text');
}

export const messageBodySchema = createBodySchema(MAX_MESSAGE_LENGTH);

export const replyToEmailSchema = contactSchema.pipe(
  z.string().refine(isEmailContact, 'Expected an email address'),
);

export const supportEmailFieldsSchema = z.object({
  subject: createLineSchema(MAX_EMAIL_SUBJECT_LENGTH),
  body: createBodySchema(MAX_EMAIL_BODY_LENGTH),
  /** Required of a phone member. An email member gets the reply at their account's address. */
  replyToEmail: replyToEmailSchema.nullish(),
});
