import { getBalanceEffectCents } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { addNotification } from '../notifications/addNotification';
import type { Purchase } from './purchase';
import { updatePurchase } from './updatePurchase';

/** Posts `amountCents` whatever the card's status and the balance, because the network forces it. */
export async function applyCapture(
  database: Database,
  transaction: DatabaseTransaction,
  purchase: Purchase,
  amountCents: number,
): Promise<void> {
  const { id, memberId, merchant, capturedCents } = purchase.authorization;
  await updatePurchase(database, transaction, purchase, {
    changes: { capturedCents: capturedCents + amountCents },
  });

  // A second notification of one purchase would read as a second charge.
  const wasDebited = purchase.row !== null && getBalanceEffectCents(purchase.row) !== 0;
  if (!wasDebited) {
    addNotification(transaction, memberId, {
      kind: 'purchase',
      transactionId: id,
      amountCents,
      merchant: merchant.name,
    });
  }
}
