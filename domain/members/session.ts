import { startOfSecond } from 'date-fns/startOfSecond';
import type { Member } from './member';

/** `authenticatedAt` is the `auth_time` claim, which has whole seconds, so the comparison has too. */
export function isSessionRevoked(
  member: Pick<Member, 'status' | 'sessionsRevokedAt'>,
  authenticatedAt: Date,
): boolean {
  if (member.status === 'closed') return true;
  return (
    member.sessionsRevokedAt !== null && authenticatedAt < startOfSecond(member.sessionsRevokedAt)
  );
}
