import { z } from 'zod/v3';
import type { Language } from '@/domain/language';
import { createTypedAmountSchema } from '@/domain/money';
import { checkAnswerNotInQuestion, eTransferFieldsSchema } from './fields';

export type ETransferFields = z.infer<typeof eTransferFieldsSchema>;

/** The text of each field, as typed. */
export type ETransferFormValues = Record<keyof ETransferFields, string>;

const { recipientName, contact, amountCents, securityQuestion, securityAnswer } =
  eTransferFieldsSchema.shape;

/** Returns the rules of the server for a form whose amount is typed in `language`. */
export function createETransferFormSchema(
  language: Language,
): z.ZodType<ETransferFields, z.ZodTypeDef, ETransferFormValues> {
  const typedAmountSchema = createTypedAmountSchema(language, amountCents);

  // zod skips the refinement of an object with an invalid field, so this pair is its own object.
  return z
    .object({ recipientName, contact, amountCents: typedAmountSchema })
    .and(z.object({ securityQuestion, securityAnswer }).superRefine(checkAnswerNotInQuestion));
}

/** Returns the rule that `answer` breaks, given that the form schema has refused it. */
export function getAnswerViolation(answer: string): 'length' | 'characters' | 'inQuestion' {
  const issue = securityAnswer.safeParse(answer).error?.issues[0];
  if (!issue) return 'inQuestion';
  return issue.code === 'invalid_string' ? 'characters' : 'length';
}
