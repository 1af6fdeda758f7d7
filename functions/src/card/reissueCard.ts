import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { RefusalError } from '@/domain/errors';
import { members } from '@/domain/members/member';
import type { StaffCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { applyCardAction, readCard } from './cardStatus';
import { orderCard } from './orderCard';

/** Replaces a pending card that never arrived. Its activation code stops working. */
export function reissueCard(
  { database }: Dependencies,
  _caller: StaffCaller,
  { memberId }: RequestOf<'reissueCard'>,
): Promise<ResponseOf<'reissueCard'>> {
  const replacementCardId = randomUUID();

  return database.runTransaction(async (transaction) => {
    const { member } = await transaction.read({
      optional: { member: database.getRef(members, memberId) },
    });
    if (!member) throw new RefusalError('member_not_found', `Member ${memberId} does not exist`);
    if (member.status === 'closed') {
      throw new RefusalError('member_inactive', `Member ${memberId} is closed`);
    }
    const isCommitted = member.pendingCardId === replacementCardId;
    if (isCommitted) return { replacementCardId };
    const pendingCard = await readCard(database, transaction, member.pendingCardId);

    applyCardAction(transaction, pendingCard, 'replace');
    orderCard(transaction, member, replacementCardId);
    transaction.update(members, memberId, { pendingCardId: replacementCardId });
    return { replacementCardId };
  });
}
