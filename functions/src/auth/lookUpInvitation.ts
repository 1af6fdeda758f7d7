import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { employers, type Employer } from '@/domain/employers/employer';
import { RefusalError } from '@/domain/errors';
import { members } from '@/domain/members/member';
import type { PublicCaller } from '../callables/caller';
import { countAttempt, type RateLimit } from '../callables/rateLimit';
import type { Dependencies } from '../dependencies';
import { assertAgreementActive } from '../employers/assertAgreementActive';
import { hashWithSecret } from '../hashing';
import {
  assertInvitationUnexpired,
  getInvitationId,
  invitations,
  type Invitation,
} from './invitation';

// The workers of one workplace share an IP address, so only failures count.
const failedLookUpLimit: RateLimit = {
  name: 'failedInvitationLookUp',
  maxAttemptCount: 30,
  windowMs: minutesToMilliseconds(10),
};

interface InvitationLookUp {
  invitationCode: string;
  /** If given, it must be the invited contact. */
  contact?: string;
}

/**
 * Returns an invitation with which a worker can sign up, or refuses. An accepted invitation stays
 * usable until its member has a password, so that an interrupted sign-up can be repeated.
 */
export async function lookUpInvitation(
  dependencies: Dependencies,
  caller: PublicCaller,
  { invitationCode, contact }: InvitationLookUp,
): Promise<{ invitation: Invitation; employer: Employer }> {
  const { clock, database, settings } = dependencies;

  const attempt = await countAttempt(dependencies, failedLookUpLimit, caller.ipAddress);
  const invitationId = getInvitationId(hashWithSecret(settings, invitationCode));
  const invitation = await database.findDocument(invitations, invitationId);
  if (!invitation) {
    throw new RefusalError('invitation_invalid', 'No invitation has this invitationCode');
  }
  if (contact !== undefined && contact !== invitation.contact) {
    throw new RefusalError('contact_mismatch', 'contact is not the invited contact');
  }
  const [employer, member] = await Promise.all([
    database.getDocument(employers, invitation.employerId),
    database.findDocument(members, invitation.memberId),
    attempt.release(),
  ]);

  if (member?.hasPassword || member?.status === 'closed') {
    throw new RefusalError('invitation_invalid', `Invitation ${invitation.id} was already used`, {
      reason: 'used',
    });
  }
  if (invitation.status === 'accepted') return { invitation, employer };

  assertInvitationUnexpired(invitation, clock.getCurrentTime());
  assertAgreementActive(employer);
  return { invitation, employer };
}
