import type { RequestOf, ResponseOf } from '@/domain/api';
import { members } from '@/domain/members/member';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { applyCardAction, readCard } from './cardStatus';
import { orderCard } from './orderCard';

/** Marks the caller's current card as lost and orders its replacement. */
export function reportLost(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'reportLost'>,
): Promise<ResponseOf<'reportLost'>> {
  return runIdempotentTransaction(
    dependencies,
    { name: 'reportLost', caller, request },
    async (transaction, { member }) => {
      const card = await readCard(dependencies.database, transaction, member.currentCardId);

      applyCardAction(transaction, card, 'reportLost');
      const replacementCardId = orderCard(transaction, member);
      transaction.update(members, member.id, { pendingCardId: replacementCardId });
      return { replacementCardId };
    },
  );
}
