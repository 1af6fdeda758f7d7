import { isEmailContact } from '@/domain/contact';
import type { Language } from '@/domain/language';
import { members, type Member } from '@/domain/members/member';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { createWallet } from '../ledger/createWallet';
import { getMemberContactId, memberContacts } from './memberContacts';

type NewMember = Pick<
  Member,
  'id' | 'employerId' | 'contact' | 'displayName' | 'hasPassword' | 'pendingCardId'
> & { language: Language };

/** Writes a member, an empty wallet and the contact index entry. The commit fails if the contact is in use. */
export function createMember(
  transaction: DatabaseTransaction,
  { language, ...fields }: NewMember,
): Member {
  const { id, employerId, contact } = fields;
  const member: Member = {
    ...fields,
    authUserId: id,
    phone: isEmailContact(contact) ? null : contact,
    email: isEmailContact(contact) ? contact : null,
    status: 'active',
    sessionsRevokedAt: null,
    currentCardId: null,
    preferences: {
      language,
      autoPayConsentedAt: null,
      personalLimitCents: null,
      mutedNotificationKinds: [],
    },
    createdAt: transaction.now,
  };

  transaction.create(members, member);
  transaction.create(memberContacts, { id: getMemberContactId(contact), memberId: id, employerId });
  createWallet(transaction, id);
  return member;
}
