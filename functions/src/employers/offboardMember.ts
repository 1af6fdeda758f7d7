import type { RequestOf, ResponseOf } from '@/domain/api';
import { members } from '@/domain/members/member';
import type { EmployerAdminCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { getWorkerId } from '../members/memberContacts';

/** Stops a worker's advances and incoming member transfers. Earned wages are still paid. */
export async function offboardMember(
  { database }: Dependencies,
  { employerId }: EmployerAdminCaller,
  { contact }: RequestOf<'offboardMember'>,
): Promise<ResponseOf<'offboardMember'>> {
  const memberId = await getWorkerId(database, employerId, contact);

  return database.runTransaction(async (transaction) => {
    const { member } = await transaction.read({
      required: { member: database.getRef(members, memberId) },
    });
    if (member.status === 'active') transaction.update(members, memberId, { status: 'offboarded' });
    return { memberId, displayName: member.displayName };
  });
}
