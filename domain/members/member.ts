import { z } from 'zod/v3';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { languageSchema } from '@/domain/language';
import { nonNegativeAmountSchema } from '@/domain/money';
import { notificationKindSchema } from '@/domain/notifications/notification';

/** The only part of the member document that the member writes. firestore.rules has the same bounds. */
const memberPreferencesSchema = z.object({
  /** Language of the text messages and emails that the server sends. */
  language: languageSchema,
  /** When the member opted in to pay after every shift, or null if they have not. */
  autoPayConsentedAt: timestampSchema.nullable(),
  /** The member's own cap on advances per pay period. */
  personalLimitCents: nonNegativeAmountSchema.nullable(),
  mutedNotificationKinds: z.array(notificationKindSchema),
});
export type MemberPreferences = z.infer<typeof memberPreferencesSchema>;

const memberSchema = z.object({
  /** Also the Auth uid and the wallet ID. */
  id: z.string(),
  authUserId: z.string(),
  employerId: z.string(),
  displayName: z.string(),
  /** The normalized contact. It equals whichever of `phone` and `email` is set. */
  contact: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  status: z.enum(['active', 'offboarded', 'closed']),
  /** When an invitation last ended an offboarding. */
  reactivatedAt: timestampSchema.optional(),
  /** False between the one-time code and the password step of sign-up. */
  hasPassword: z.boolean(),
  sessionsRevokedAt: timestampSchema.nullable(),
  /** The most recently activated card. */
  currentCardId: z.string().nullable(),
  /** The card that has been ordered and not yet activated. */
  pendingCardId: z.string().nullable(),
  preferences: memberPreferencesSchema,
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const members = defineCollection('members', memberSchema);
