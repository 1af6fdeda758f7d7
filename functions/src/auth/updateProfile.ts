import type { RequestOf, ResponseOf } from '@/domain/api';
import { members } from '@/domain/members/member';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { assertSessionValid } from '../members/assertSessionValid';

/** Changes the caller's name. The contact cannot change, because money is routed by it. */
export async function updateProfile(
  { database }: Dependencies,
  caller: MemberCaller,
  { displayName }: RequestOf<'updateProfile'>,
): Promise<ResponseOf<'updateProfile'>> {
  const member = await database.getDocument(members, caller.memberId);
  assertSessionValid(member, caller);

  await database.getRef(members, member.id).update({ displayName });
  return {};
}
