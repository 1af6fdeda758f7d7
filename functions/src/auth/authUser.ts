import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { z } from 'zod/v3';
import { getAuthEmail } from '@/domain/contact';
import { RefusalError } from '@/domain/errors';
import type { Member } from '@/domain/members/member';
import type { OutboxTask } from '../definitions';
import { assignRole } from '../members/assignRole';

const concurrentChangeCodes = [
  'auth/email-already-exists',
  'auth/uid-already-exists',
  'auth/user-not-found',
];

/** Refuses the email address of a staff user. Staff have no entry in `memberContacts`. */
export async function assertNotStaffContact(auth: Auth, contact: string): Promise<void> {
  const { users } = await auth.getUsers([{ email: getAuthEmail(contact) }]);
  const role: unknown = users[0]?.customClaims?.role;
  if (role && role !== 'member') {
    throw new RefusalError('contact_in_use', 'contact already has an account');
  }
}

/**
 * Creates the Auth user of `member` if it is missing, and assigns its role. Anyone can register an
 * email address with Firebase, so a user who holds the member's address and has no role is deleted.
 */
export async function ensureAuthUser(auth: Auth, member: Member): Promise<void> {
  const email = getAuthEmail(member.contact);
  const { users } = await auth.getUsers([{ uid: member.id }, { email }]);
  const memberUser = users.find(({ uid }) => uid === member.id);
  const otherUser = users.find(({ uid }) => uid !== member.id);

  if (otherUser?.customClaims?.role) {
    throw new RefusalError('contact_in_use', 'contact already has an account');
  }

  try {
    if (otherUser) await auth.deleteUser(otherUser.uid);
    if (!memberUser) await auth.createUser({ uid: member.id, email, emailVerified: true });
    // A stolen session can change the Auth email through Firebase, which locks the member out.
    else if (memberUser.email !== email) await auth.updateUser(member.id, { email });
  } catch (error) {
    if (error instanceof FirebaseAuthError && concurrentChangeCodes.includes(error.code)) {
      throw new RefusalError('unavailable', `A concurrent request caused ${error.code}; retry`);
    }
    throw error;
  }
  await assignRole(auth, member.id, { role: 'member', employerId: member.employerId });
}

export const authUserDeletionTask: OutboxTask<{ userId: string }> = {
  kind: 'deleteAuthUser',
  payloadSchema: z.object({ userId: z.string() }),
  async deliver({ auth }, { userId }) {
    const { users } = await auth.getUsers([{ uid: userId }]);
    if (users.length > 0) await auth.deleteUser(userId);
  },
};
