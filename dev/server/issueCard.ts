import { randomUUID } from 'node:crypto';
import { cards, type Card } from '@/domain/card/card';
import { members, type Member } from '@/domain/members/member';
import type { MemberCaller } from '@/functions/src/callables/caller';
import { activateCard } from '@/functions/src/card/activateCard';
import { cardOrderTask, createCard } from '@/functions/src/card/orderCard';
import type { Dependencies } from '@/functions/src/dependencies';
import type { IssuedCard } from '@/functions/src/gateways/cardIssuer';
import { createFakeCardIssuer, deriveCard } from './fakeCardIssuer';

type Cardholder = Pick<Member, 'id' | 'employerId' | 'displayName'>;

/**
 * Completes the order of `cardId` at once and prints nothing. A later delivery by the outbox changes
 * nothing. Returns the card with its `activationCode` in clear.
 */
export async function issueCard(
  dependencies: Dependencies,
  cardholder: Cardholder,
  cardId: string,
): Promise<Card & IssuedCard> {
  const { database } = dependencies;
  const cardIssuer = createFakeCardIssuer(database.firestore, () => {});
  await cardOrderTask.deliver(
    { ...dependencies, cardIssuer },
    {
      cardId,
      memberId: cardholder.id,
      employerId: cardholder.employerId,
      cardholderName: cardholder.displayName,
    },
  );
  return { ...(await database.getDocument(cards, cardId)), ...deriveCard(cardId) };
}

/** Gives a member without a card one that is ready to activate. */
export async function createInactiveCard(
  dependencies: Dependencies,
  member: Cardholder,
): Promise<Card & IssuedCard> {
  const cardId = await dependencies.database.runTransaction(async (transaction) => {
    const pendingCardId = createCard(transaction, member.id);
    transaction.update(members, member.id, { pendingCardId });
    return pendingCardId;
  });
  return issueCard(dependencies, member, cardId);
}

/** Gives a member without a card an active one. */
export async function createActiveCard(
  dependencies: Dependencies,
  member: Cardholder & { caller: MemberCaller },
): Promise<Card & IssuedCard> {
  const card = await createInactiveCard(dependencies, member);
  const request = { idempotencyKey: randomUUID(), activationCode: card.activationCode };
  await activateCard(dependencies, member.caller, request);
  return { ...card, status: 'active' };
}
