import { z } from 'zod/v3';
import { buildDocumentId, defineCollection } from '@/domain/collection';
import { RefusalError } from '@/domain/errors';
import { members, type Member } from '@/domain/members/member';
import type { Database } from '../database/Database';

const memberContactSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  employerId: z.string(),
});
type MemberContact = z.infer<typeof memberContactSchema>;

/** One document per contact that has an account. Its ID makes a contact unique without a query. */
export const memberContacts = defineCollection('memberContacts', memberContactSchema);

export function getMemberContactId(contact: string): string {
  return buildDocumentId('contact', contact);
}

export function findMemberContact(
  database: Database,
  contact: string,
): Promise<MemberContact | null> {
  return database.findDocument(memberContacts, getMemberContactId(contact));
}

export async function findMemberByContact(
  database: Database,
  contact: string,
): Promise<Member | null> {
  const memberContact = await findMemberContact(database, contact);
  return memberContact && database.getDocument(members, memberContact.memberId);
}

/** Returns the member ID of `contact`. A worker of another employer is refused like an unknown one. */
export async function getWorkerId(
  database: Database,
  employerId: string,
  contact: string,
): Promise<string> {
  const memberContact = await findMemberContact(database, contact);
  if (memberContact?.employerId !== employerId) {
    throw new RefusalError(
      'member_not_found',
      `Employer ${employerId} has no member with this contact`,
    );
  }
  return memberContact.memberId;
}
