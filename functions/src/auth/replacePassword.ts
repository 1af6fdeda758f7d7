import { members, type Member } from '@/domain/members/member';
import type { Dependencies } from '../dependencies';

/**
 * Sets the password and revokes every refresh token. Callables then refuse the ID tokens of sessions
 * that began before `sessionsRevokedAt`, by default the time at which the old password stopped working.
 */
export async function replacePassword(
  { auth, clock, database }: Dependencies,
  member: Member,
  password: string,
  sessionsRevokedAt?: Date,
): Promise<void> {
  await auth.updateUser(member.id, { password });
  await auth.revokeRefreshTokens(member.id);
  await database.getRef(members, member.id).update({
    hasPassword: true,
    sessionsRevokedAt: sessionsRevokedAt ?? clock.getCurrentTime(),
  });
}
