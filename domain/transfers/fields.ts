import { z } from 'zod/v3';
import { contactSchema } from '@/domain/contact';
import { positiveAmountSchema } from '@/domain/money';
import { createLineSchema, nameSchema, normalizeSearchText } from '@/domain/text';

export const MAX_NOTE_LENGTH = 140;
export const MIN_QUESTION_LENGTH = 5;
export const MAX_QUESTION_LENGTH = 40;
export const MIN_ANSWER_LENGTH = 3;
export const MAX_ANSWER_LENGTH = 25;

/** An empty note means no note. */
export const noteSchema = z
  .string()
  .trim()
  .pipe(createLineSchema(MAX_NOTE_LENGTH).or(z.literal('')));

// Some keyboards send an accent as a separate code point. NFC makes it one character with its letter.
const composedTextSchema = z
  .string()
  .trim()
  .transform((text) => text.normalize('NFC'));

const securityQuestionSchema = composedTextSchema
  .pipe(z.string().min(MIN_QUESTION_LENGTH))
  .pipe(createLineSchema(MAX_QUESTION_LENGTH));

const securityAnswerSchema = composedTextSchema
  .pipe(z.string().min(MIN_ANSWER_LENGTH).max(MAX_ANSWER_LENGTH))
  .pipe(z.string().regex(/^[\p{L}\p{Nd}]+$/u, 'Expected only letters and digits'));

/** The rules of each field. `checkAnswerNotInQuestion` is the rule between two of them. */
export const eTransferFieldsSchema = z.object({
  recipientName: nameSchema,
  contact: contactSchema,
  amountCents: positiveAmountSchema,
  securityQuestion: securityQuestionSchema,
  securityAnswer: securityAnswerSchema,
});

/** For `superRefine`: adds a `custom` issue if the question contains the answer, ignoring case and accents. */
export function checkAnswerNotInQuestion(
  { securityQuestion, securityAnswer }: { securityQuestion: string; securityAnswer: string },
  context: z.RefinementCtx,
): void {
  if (normalizeSearchText(securityQuestion).includes(normalizeSearchText(securityAnswer))) {
    context.addIssue({
      code: 'custom',
      path: ['securityAnswer'],
      message: 'Expected an answer that does not appear in securityQuestion',
    });
  }
}
