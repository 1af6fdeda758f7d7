import { RefusalError } from '@/domain/errors';
import type { Member } from '@/domain/members/member';

/** Refuses new earnings for a closed account. An offboarded member is still paid what they earned. */
export function assertAccountOpen(member: Member): void {
  if (member.status === 'closed') {
    throw new RefusalError('member_inactive', `Member ${member.id} has closed the account`);
  }
}
