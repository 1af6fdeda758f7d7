import type { UserRecord } from 'firebase-admin/auth';
import { RefusalError } from '@/domain/errors';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { findMemberContact } from '../members/memberContacts';

/**
 * Returns the Auth user of `email`, if one exists and `caller` may change its role. A member would
 * lose access to their wallet, and an operator who changed their own role could be the last one.
 */
export async function findStaffCandidate(
  { auth, database }: Dependencies,
  caller: StaffCaller,
  email: string,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ email }]);
  const [user] = users;
  if (user?.customClaims?.role === 'member' || (await findMemberContact(database, email))) {
    throw new RefusalError('contact_in_use', `email ${email} belongs to a member`);
  }
  if (user?.uid === caller.userId) {
    throw new RefusalError('invalid_request', 'email: An operator cannot change their own role');
  }
  return user;
}
