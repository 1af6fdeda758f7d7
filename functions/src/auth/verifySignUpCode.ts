import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { members, type Member } from '@/domain/members/member';
import type { PublicCaller } from '../callables/caller';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { createMember } from '../members/createMember';
import { getMemberContactId, memberContacts } from '../members/memberContacts';
import { assertNotStaffContact, ensureAuthUser } from './authUser';
import {
  assertInvitationUnexpired,
  getMemberReservationId,
  invitations,
  memberReservations,
  type Invitation,
} from './invitation';
import { lookUpInvitation } from './lookUpInvitation';
import { checkVerificationCode } from './verificationCodes';

/** Creates the member, the wallet and the Auth user. Each step can be repeated, so a retry completes it. */
export async function verifySignUpCode(
  dependencies: Dependencies,
  caller: PublicCaller,
  request: RequestOf<'verifySignUpCode'>,
): Promise<ResponseOf<'verifySignUpCode'>> {
  const { auth, database } = dependencies;
  const { contact, verificationCode } = request;

  const { invitation } = await lookUpInvitation(dependencies, caller, request);
  await checkVerificationCode(dependencies, { purpose: 'sign_up', contact }, verificationCode);
  await assertNotStaffContact(auth, contact);

  const member = await acceptInvitation(database, invitation);
  await ensureAuthUser(auth, member);
  return { customToken: await auth.createCustomToken(member.id) };
}

/** Returns the member of the invitation, whom the first call creates. */
function acceptInvitation(
  database: Database,
  { id, memberId, employerId, cardId, contact, displayName, language }: Invitation,
): Promise<Member> {
  return database.runTransaction(async (transaction) => {
    const { invitation, member, memberContact } = await transaction.read({
      required: { invitation: database.getRef(invitations, id) },
      optional: {
        member: database.getRef(members, memberId),
        memberContact: database.getRef(memberContacts, getMemberContactId(contact)),
      },
    });
    if (member) return member;

    assertInvitationUnexpired(invitation, transaction.now);
    // Two employers can invite one contact. The first sign-up takes it.
    if (memberContact) throw new RefusalError('contact_in_use', 'contact already has an account');

    transaction.update(invitations, id, { status: 'accepted' });
    transaction.delete(memberReservations, getMemberReservationId(employerId, contact));
    return createMember(transaction, {
      id: memberId,
      employerId,
      contact,
      displayName,
      language,
      hasPassword: false,
      pendingCardId: cardId,
    });
  });
}
