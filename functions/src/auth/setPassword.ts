import type { RequestOf, ResponseOf } from '@/domain/api';
import { isSignInRecent } from '@/domain/auth/password';
import { RefusalError } from '@/domain/errors';
import { members } from '@/domain/members/member';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { assertSessionValid } from '../members/assertSessionValid';
import { replacePassword } from './replacePassword';

/**
 * Sets the caller's first password, or changes it. Firebase revokes the caller's refresh token with
 * all the others, so the app then signs in with the new password.
 */
export async function setPassword(
  dependencies: Dependencies,
  caller: MemberCaller,
  { password }: RequestOf<'setPassword'>,
): Promise<ResponseOf<'setPassword'>> {
  const { clock, database } = dependencies;
  const member = await database.getDocument(members, caller.memberId);
  assertSessionValid(member, caller);

  // A member without a password cannot sign in again, so their session is accepted at any age and kept.
  if (!member.hasPassword) {
    await replacePassword(dependencies, member, password, caller.authenticatedAt);
    return {};
  }

  if (!isSignInRecent(caller.authenticatedAt, clock.getCurrentTime())) {
    throw new RefusalError(
      'recent_sign_in_required',
      `auth_time ${caller.authenticatedAt.toISOString()} is too old to change the password`,
    );
  }
  await replacePassword(dependencies, member, password);
  return {};
}
