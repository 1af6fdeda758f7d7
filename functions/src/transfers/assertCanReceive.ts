import { RefusalError } from '@/domain/errors';
import type { Member } from '@/domain/members/member';

/** Refuses an offboarded or closed member like an unknown one, so a sender learns nothing about them. */
export function assertCanReceive(recipient: Member | null): asserts recipient is Member {
  if (recipient?.status !== 'active') {
    throw new RefusalError('member_not_found', 'The recipient is not an active member');
  }
}
