import { millisecondsInHour } from 'date-fns/constants';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { members } from '@/domain/members/member';
import { getPublicName } from '@/domain/members/names';
import type { MemberCaller } from '../callables/caller';
import { countAttempt, type RateLimit } from '../callables/rateLimit';
import type { Dependencies } from '../dependencies';
import { assertSessionValid } from '../members/assertSessionValid';
import { findMemberByContact } from '../members/memberContacts';
import { assertCanReceive } from './assertCanReceive';

// A successful look-up counts too, because it reveals who owns a contact.
const lookupLimit: RateLimit = {
  name: 'findMember',
  maxAttemptCount: 30,
  windowMs: millisecondsInHour,
};

/** Returns the ID, first name and last initial of the active member who owns `contact`. */
export async function findMember(
  dependencies: Dependencies,
  caller: MemberCaller,
  { contact }: RequestOf<'findMember'>,
): Promise<ResponseOf<'findMember'>> {
  const { database } = dependencies;
  assertSessionValid(await database.getDocument(members, caller.memberId), caller);
  await countAttempt(dependencies, lookupLimit, caller.memberId);

  const member = await findMemberByContact(database, contact);
  assertCanReceive(member);
  return { memberId: member.id, displayName: getPublicName(member.displayName) };
}
