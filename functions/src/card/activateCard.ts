import { addMinutes } from 'date-fns/addMinutes';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { cards, type Card } from '@/domain/card/card';
import { RefusalError } from '@/domain/errors';
import { members } from '@/domain/members/member';
import type { MemberCaller } from '../callables/caller';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import { hashWithSecret } from '../hashing';
import { runIdempotentTransaction } from '../requests/runIdempotentTransaction';
import { applyCardAction, readCard } from './cardStatus';

const MAX_FAILED_ACTIVATION_COUNT = 5;
const LOCKOUT_MINUTES = 30;

/** Activates the caller's pending card. The lost card that it replaces becomes `replaced`. */
export function activateCard(
  dependencies: Dependencies,
  caller: MemberCaller,
  request: RequestOf<'activateCard'>,
): Promise<ResponseOf<'activateCard'>> {
  const { database, settings } = dependencies;

  return runIdempotentTransaction<ResponseOf<'activateCard'>>(
    dependencies,
    { name: 'activateCard', caller, request },
    async (transaction, { member }) => {
      const card = await readCard(database, transaction, member.pendingCardId);
      const previousCard = await readCard(database, transaction, member.currentCardId);

      if (!card) {
        throw new RefusalError(
          'activation_code_invalid',
          `Member ${member.id} has no pending card`,
          {
            reason: 'no_pending_card',
          },
        );
      }
      if (card.activationLockedUntil && transaction.now < card.activationLockedUntil) {
        throw new RefusalError('activation_locked', `Activation of card ${card.id} is locked`, {
          retryAt: card.activationLockedUntil.toISOString(),
        });
      }
      if (hashWithSecret(settings, request.activationCode) !== card.activationCode) {
        return recordFailedActivation(transaction, card);
      }

      applyCardAction(transaction, card, 'activate');
      if (previousCard) applyCardAction(transaction, previousCard, 'replace');
      transaction.update(members, member.id, { currentCardId: card.id, pendingCardId: null });
      return { cardId: card.id };
    },
  );
}

/** Counts a wrong code and returns its refusal. The last allowed failure starts the lockout. */
function recordFailedActivation(transaction: DatabaseTransaction, card: Card): RefusalError {
  const failedActivationCount = card.failedActivationCount + 1;
  const attemptsRemaining = MAX_FAILED_ACTIVATION_COUNT - failedActivationCount;
  const message = `activationCode does not match card ${card.id}`;

  if (attemptsRemaining > 0) {
    transaction.update(cards, card.id, { failedActivationCount });
    return new RefusalError('activation_code_invalid', message, { attemptsRemaining });
  }

  const activationLockedUntil = addMinutes(transaction.now, LOCKOUT_MINUTES);
  transaction.update(cards, card.id, { failedActivationCount: 0, activationLockedUntil });
  return new RefusalError('activation_code_invalid', message, {
    attemptsRemaining,
    retryAt: activationLockedUntil.toISOString(),
  });
}
