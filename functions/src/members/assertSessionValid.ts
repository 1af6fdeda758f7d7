import { RefusalError } from '@/domain/errors';
import type { Member } from '@/domain/members/member';
import { isSessionRevoked } from '@/domain/members/session';
import type { MemberCaller } from '../callables/caller';

/** Refuses a revoked session. Its ID token stays valid for up to an hour, so the token is not enough. */
export function assertSessionValid(member: Member, caller: MemberCaller): void {
  if (isSessionRevoked(member, caller.authenticatedAt)) {
    throw new RefusalError('unauthenticated', `The session of member ${member.id} was revoked`);
  }
}
