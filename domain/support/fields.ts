import { z } from 'zod/v3';
import { emailContactSchema } from '@/domain/contact';
import { createBodySchema, createLineSchema } from '@/domain/text';

/** firestore.rules has the same bound. */
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_EMAIL_SUBJECT_LENGTH = 100;
export const MAX_EMAIL_BODY_LENGTH = 5000;

export const messageBodySchema = createBodySchema(MAX_MESSAGE_LENGTH);

export const supportEmailFieldsSchema = z.object({
  subject: createLineSchema(MAX_EMAIL_SUBJECT_LENGTH),
  body: createBodySchema(MAX_EMAIL_BODY_LENGTH),
  /** Required of a phone member. An email member gets the reply at their account's address. */
  replyToEmail: emailContactSchema.nullish(),
});
