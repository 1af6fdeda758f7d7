import type { RequestOf, ResponseOf } from '@/domain/api';
import { members } from '@/domain/members/member';
import {
  getMemberReservationId,
  invitations,
  memberReservations,
  type Invitation,
} from '../auth/invitation';
import type { EmployerAdminCaller } from '../callables/caller';
import type { Database } from '../database/Database';
import type { Dependencies } from '../dependencies';
import { getWorkerId } from '../members/memberContacts';

/**
 * Stops a worker's advances and incoming member transfers; earned wages are still paid. A worker who
 * has not signed up loses the invitation instead.
 */
export async function offboardMember(
  { database }: Dependencies,
  { employerId }: EmployerAdminCaller,
  { contact }: RequestOf<'offboardMember'>,
): Promise<ResponseOf<'offboardMember'>> {
  const invitation = await expireUnusedInvitation(database, employerId, contact);
  if (invitation) return { memberId: invitation.memberId, displayName: invitation.displayName };

  const memberId = await getWorkerId(database, employerId, contact);
  return database.runTransaction(async (transaction) => {
    const { member } = await transaction.read({
      required: { member: database.getRef(members, memberId) },
    });
    if (member.status === 'active') transaction.update(members, memberId, { status: 'offboarded' });
    return { memberId, displayName: member.displayName };
  });
}

function expireUnusedInvitation(
  database: Database,
  employerId: string,
  contact: string,
): Promise<Invitation | null> {
  const reservationId = getMemberReservationId(employerId, contact);

  return database.runTransaction(async (transaction) => {
    const { reservation } = await transaction.read({
      optional: { reservation: database.getRef(memberReservations, reservationId) },
    });
    if (!reservation) return null;

    const { invitation } = await transaction.read({
      required: { invitation: database.getRef(invitations, reservation.invitationId) },
    });
    transaction.update(invitations, invitation.id, { status: 'expired' });
    return invitation;
  });
}
