import type { Category } from '@/domain/categories';
import { defineCollection } from '@/domain/collection';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { authorizationSchema, type Authorization } from '@/domain/transactions/authorization';
import { transactions, type WalletTransaction } from '@/domain/transactions/transaction';
import type { Database } from '../database/Database';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { deriveUuid } from '../hashing';

export const cardAuthorizations = defineCollection('cardAuthorizations', authorizationSchema);

/** The documents of a purchase or an ATM withdrawal, as read in one transaction. */
export interface Purchase {
  authorization: Authorization;
  wallet: Wallet;
  /** Null until an authorization or a capture has arrived. */
  row: WalletTransaction | null;
  category: Category;
}

/** Uses the member, not the card, because a refund can arrive on the card that replaced the original. */
export function getPurchaseId(memberId: string, authorizationId: string): string {
  return deriveUuid('purchase', memberId, authorizationId);
}

/** Reads a purchase that is known to have a row. */
export async function readPurchase(
  database: Database,
  transaction: DatabaseTransaction,
  { id, memberId }: Pick<Authorization, 'id' | 'memberId'>,
): Promise<Purchase> {
  const documents = await transaction.read({
    required: {
      authorization: database.getRef(cardAuthorizations, id),
      wallet: database.getRef(wallets, memberId),
      row: database.getRef(transactions, id),
    },
  });
  return { ...documents, category: documents.row.category };
}
