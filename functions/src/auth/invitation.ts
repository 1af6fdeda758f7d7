import { z } from 'zod/v3';
import { buildDocumentId, defineCollection, timestampSchema } from '@/domain/collection';
import { RefusalError } from '@/domain/errors';
import { languageSchema } from '@/domain/language';
import { deriveUuid } from '../hashing';

const invitationSchema = z.object({
  id: z.string(),
  employerId: z.string(),
  /** The ID that the member gets at sign-up. */
  memberId: z.string(),
  cardId: z.string(),
  contact: z.string(),
  displayName: z.string(),
  language: languageSchema,
  /** Keyed hash of the normalized invitation code. */
  code: z.string(),
  status: z.enum(['pending', 'accepted', 'expired']),
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitations = defineCollection('invitations', invitationSchema);

export function getInvitationId(codeHash: string): string {
  return deriveUuid('invitation', codeHash);
}

/** What a repeated invitation keeps or expires. It exists from the first invitation until sign-up. */
export const memberReservations = defineCollection(
  'memberReservations',
  z.object({ id: z.string(), memberId: z.string(), cardId: z.string(), invitationId: z.string() }),
);

export function getMemberReservationId(employerId: string, contact: string): string {
  return buildDocumentId(employerId, contact);
}

/** Checks `expiresAt` as well as `status`, because the expiry job runs only once an hour. */
export function isInvitationExpired(invitation: Invitation, now: Date): boolean {
  return invitation.status === 'expired' || now >= invitation.expiresAt;
}

export function assertInvitationUnexpired(invitation: Invitation, now: Date): void {
  if (isInvitationExpired(invitation, now)) {
    throw new RefusalError('invitation_expired', `Invitation ${invitation.id} has expired`);
  }
}
