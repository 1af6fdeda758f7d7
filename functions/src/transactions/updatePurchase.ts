import { updateAuthorization, type Authorization } from '@/domain/transactions/authorization';
import { derivePurchaseRow } from '@/domain/transactions/purchaseRow';
import { transactions } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { providerAccounts } from '../ledger/journal';
import { postToWallet, type Posting } from '../ledger/posting';
import { buildCashbackPostings, updateCashbackTotal } from '../rewards/cashbackChange';
import { cardAuthorizations, type Purchase } from './purchase';

interface PurchaseUpdate {
  changes: Partial<Authorization>;
  /** Posted first, so that their credit covers the cash back that they take back. */
  refundPostings?: Posting[];
}

function buildPurchasePostings(purchase: Purchase, authorization: Authorization): Posting[] {
  const row = derivePurchaseRow(authorization);
  if (!row) return [];

  const { row: previousRow, category } = purchase;
  return [
    {
      row: { ...row, category, ...(previousRow && { createdAt: previousRow.createdAt }) },
      previousRow,
      counterpartyAccount: providerAccounts.card,
      allowShortfall: row.status === 'posted',
    },
  ];
}

/**
 * Stores changed totals with everything that derives from them: the row, the balance and the cash
 * back. It reads a document when the cash back changes, so call it before any write in `transaction`.
 */
export async function updatePurchase(
  database: Database,
  transaction: DatabaseTransaction,
  purchase: Purchase,
  { changes, refundPostings = [] }: PurchaseUpdate,
): Promise<Authorization> {
  const previous = purchase.authorization;
  const authorization = updateAuthorization(previous, changes, transaction.now);
  await updateCashbackTotal(database, transaction, previous, authorization);
  transaction.set(cardAuthorizations, authorization);

  const purchasePostings = buildPurchasePostings(purchase, authorization);
  const cashbackPostings = buildCashbackPostings(previous, authorization);
  let { wallet } = purchase;
  for (const posting of [...refundPostings, ...purchasePostings, ...cashbackPostings]) {
    wallet = postToWallet(transaction, wallet, posting);
  }

  const isNewRow = !purchase.row && purchasePostings.length > 0;
  if (isNewRow) {
    for (const refundId of authorization.earlyRefundIds) {
      transaction.update(transactions, refundId, { relatedTransactionId: authorization.id });
    }
  }
  return authorization;
}
