import type { CardStatus } from '@/domain/card/card';
import { findDeclineReason, getHoldCents } from '@/domain/transactions/authorization';
import type { AuthorizationResponse } from '@/domain/transactions/cardEvent';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { addNotification } from '../notifications/addNotification';
import type { Purchase } from './purchase';
import { updatePurchase } from './updatePurchase';

export interface CardPurchase extends Purchase {
  cardStatus: CardStatus;
}

/** Places a hold of `amountCents`, or records why it was declined. */
export async function applyAuthorization(
  database: Database,
  transaction: DatabaseTransaction,
  purchase: CardPurchase,
  amountCents: number,
): Promise<AuthorizationResponse> {
  const { authorization, cardStatus, wallet } = purchase;
  const { id, memberId, merchant, authorizedCents, capturedCents } = authorization;
  const declineReason = findDeclineReason(authorization, {
    amountCents,
    cardStatus,
    balanceCents: wallet.balanceCents,
  });
  const isFirstRequest = authorizedCents === 0 && capturedCents === 0;
  const notification = { transactionId: id, amountCents, merchant: merchant.name };

  if (declineReason) {
    // A declined increase leaves the hold or the capture as it is.
    if (isFirstRequest) {
      await updatePurchase(database, transaction, purchase, {
        changes: { authorizedCents: amountCents, declineReason },
      });
      addNotification(transaction, memberId, { kind: 'decline', ...notification, declineReason });
    }
    return { approved: false, declineReason };
  }

  const approved = await updatePurchase(database, transaction, purchase, {
    changes: { authorizedCents: Math.max(authorizedCents, amountCents) },
  });
  if (isFirstRequest && getHoldCents(approved) > 0) {
    addNotification(transaction, memberId, { kind: 'purchase', ...notification });
  }
  return { approved: true };
}
