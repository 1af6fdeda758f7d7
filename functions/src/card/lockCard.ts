import type { RequestOf, ResponseOf } from '@/domain/api';
import type { MemberCaller } from '../callables/caller';
import type { Dependencies } from '../dependencies';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { applyCardAction, readCard } from './cardStatus';

/** Locks or unlocks the caller's current card. */
export function lockCard(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'lockCard'>,
): Promise<ResponseOf<'lockCard'>> {
  return runIdempotentTransaction(
    dependencies,
    { name: 'lockCard', caller, request },
    async (transaction, { member }) => {
      const card = await readCard(dependencies.database, transaction, member.currentCardId);
      return { status: applyCardAction(transaction, card, request.locked ? 'lock' : 'unlock') };
    },
  );
}
