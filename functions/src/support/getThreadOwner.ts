import { RefusalError } from '@/domain/errors';
import { members, type Member } from '@/domain/members/member';
import type { Database } from '../database/Database';

/** Returns the member in any status: one who is offboarded can still write to support. */
export async function getThreadOwner(database: Database, memberId: string): Promise<Member> {
  const member = await database.findDocument(members, memberId);
  if (!member) throw new RefusalError('member_not_found', `No member has memberId ${memberId}`);
  return member;
}
