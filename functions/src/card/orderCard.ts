import { randomUUID } from 'node:crypto';
import { z } from 'zod/v3';
import { cards } from '@/domain/card/card';
import type { Member } from '@/domain/members/member';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { OutboxTask } from '../definitions';
import { hashWithSecret } from '../hashing';
import { enqueueOutboxMessage } from '../outbox/outboxMessage';
import { getIssuerCardId, issuerCards } from './issuerCards';

const cardOrderSchema = z.object({
  cardId: z.string(),
  memberId: z.string(),
  employerId: z.string(),
  cardholderName: z.string(),
});

export const cardOrderTask: OutboxTask<z.infer<typeof cardOrderSchema>> = {
  kind: 'orderCard',
  payloadSchema: cardOrderSchema,
  async deliver({ cardIssuer, database, settings }, order) {
    const { cardId, memberId } = order;
    const { issuerCardRef, last4, activationCode } = await cardIssuer.orderCard(order);

    await database.runTransaction(async (transaction) => {
      transaction.update(cards, cardId, {
        issuerCardRef,
        last4,
        activationCode: hashWithSecret(settings, activationCode),
      });
      transaction.set(issuerCards, { id: getIssuerCardId(issuerCardRef), cardId, memberId });
    });
  },
};

/** Creates an inactive card that the issuer does not know yet, and returns its ID. */
export function createCard(
  transaction: DatabaseTransaction,
  memberId: string,
  cardId: string = randomUUID(),
): string {
  transaction.create(cards, {
    id: cardId,
    walletId: memberId,
    memberId,
    status: 'inactive',
    last4: null,
    issuerCardRef: null,
    activationCode: null,
    failedActivationCount: 0,
    activationLockedUntil: null,
    createdAt: transaction.now,
  });
  return cardId;
}

/** Creates an inactive card, enqueues its order and returns its ID. `cardholder` need not have signed up. */
export function orderCard(
  transaction: DatabaseTransaction,
  cardholder: Pick<Member, 'id' | 'employerId' | 'displayName'>,
  cardId: string = randomUUID(),
): string {
  createCard(transaction, cardholder.id, cardId);
  enqueueOutboxMessage(transaction, cardOrderTask, {
    cardId,
    memberId: cardholder.id,
    employerId: cardholder.employerId,
    cardholderName: cardholder.displayName,
  });
  return cardId;
}
