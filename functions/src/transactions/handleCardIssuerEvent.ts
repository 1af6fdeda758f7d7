import { cards } from '@/domain/card/card';
import { getCategoryForMcc } from '@/domain/categories';
import { RefusalError } from '@/domain/errors';
import { wallets } from '@/domain/ledger/wallet';
import { partnerOffers } from '@/domain/rewards/offer';
import { createAuthorization } from '@/domain/transactions/authorization';
import type { CardEvent, CardEventResponse } from '@/domain/transactions/cardEvent';
import { getMerchantCategoryId, merchantCategories } from '@/domain/transactions/merchantCategory';
import { transactions } from '@/domain/transactions/transaction';
import { getIssuerCardId, issuerCards } from '../card/issuerCards';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import type { Dependencies } from '../dependencies';
import { getOfferMerchantId, offerMerchants } from '../rewards/offerMerchant';
import { runWebhookTransaction } from '../webhooks/runWebhookTransaction';
import { applyAuthorization, type CardPurchase } from './applyAuthorization';
import { applyCapture } from './applyCapture';
import { applyRefund } from './applyRefund';
import { matchEventToPurchase } from './matchEventToPurchase';
import { cardAuthorizations, getPurchaseId } from './purchase';
import { updatePurchase } from './updatePurchase';

interface EventKeys {
  cardId: string;
  memberId: string;
  authorizationId: string;
  offerId: string | undefined;
}

/** Reads the purchase of an event in one round trip. Returns null if the cardholder has not signed up. */
async function readEventPurchase(
  database: Database,
  transaction: DatabaseTransaction,
  { merchant }: CardEvent,
  { cardId, memberId, authorizationId, offerId }: EventKeys,
): Promise<CardPurchase | null> {
  const id = getPurchaseId(memberId, authorizationId);
  const { card, wallet, storedAuthorization, row, choice, offer } = await transaction.read({
    required: { card: database.getRef(cards, cardId) },
    optional: {
      wallet: database.getRef(wallets, memberId),
      storedAuthorization: database.getRef(cardAuthorizations, id),
      row: database.getRef(transactions, id),
      choice: database.getRef(merchantCategories, getMerchantCategoryId(memberId, merchant.id)),
      ...(offerId !== undefined && { offer: database.getRef(partnerOffers, offerId) }),
    },
  });
  if (!wallet) return null;

  const fields = { id, memberId, authorizationId, merchant, cardLast4: card.last4 };
  const authorization = storedAuthorization ?? createAuthorization(fields, offer ?? null);
  const category = row?.category ?? choice?.category ?? getCategoryForMcc(merchant.mcc);
  return { authorization, wallet, row, category, cardStatus: card.status };
}

/** Declines an authorization. Any other event is refused unrecorded, so that the issuer can resend it. */
function rejectEvent(
  { logger }: Dependencies,
  { type, issuerCardRef }: CardEvent,
  declineReason: 'card_unknown' | 'card_inactive',
): CardEventResponse {
  if (type === 'authorization') return { approved: false, declineReason };

  const message = `Cannot apply a ${type}: issuerCardRef ${issuerCardRef} has no wallet`;
  logger.error(message);
  throw new RefusalError('invalid_request', message);
}

async function applyEvent(
  database: Database,
  transaction: DatabaseTransaction,
  purchase: CardPurchase,
  { type, amountCents }: CardEvent,
): Promise<CardEventResponse> {
  switch (type) {
    case 'authorization':
      return applyAuthorization(database, transaction, purchase, amountCents);
    case 'capture':
      await applyCapture(database, transaction, purchase, amountCents);
      return {};
    case 'refund':
      await applyRefund(database, transaction, purchase, amountCents);
      return {};
    case 'reversal':
      await updatePurchase(database, transaction, purchase, {
        changes: { reversedCents: purchase.authorization.reversedCents + amountCents },
      });
      return {};
  }
}

/** Applies a card issuer's event once. An authorization takes two read round trips and one commit. */
export async function handleCardIssuerEvent(
  dependencies: Dependencies,
  eventId: string,
  event: CardEvent,
): Promise<CardEventResponse> {
  const { database } = dependencies;
  const optional = {
    issuerCard: database.getRef(issuerCards, getIssuerCardId(event.issuerCardRef)),
    offerMerchant: database.getRef(offerMerchants, getOfferMerchantId(event.merchant.id)),
  };

  return runWebhookTransaction(
    dependencies,
    { provider: 'cardIssuer', eventId, optional },
    async (transaction, { issuerCard, offerMerchant }) => {
      if (!issuerCard) return rejectEvent(dependencies, event, 'card_unknown');

      const authorizationId = await matchEventToPurchase(dependencies, transaction, event, {
        eventId,
        memberId: issuerCard.memberId,
      });
      const purchase = await readEventPurchase(database, transaction, event, {
        ...issuerCard,
        authorizationId,
        offerId: offerMerchant?.offerId,
      });
      if (!purchase) return rejectEvent(dependencies, event, 'card_inactive');

      return applyEvent(database, transaction, purchase, event);
    },
  );
}
