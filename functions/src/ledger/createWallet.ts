import { wallets } from '@/domain/ledger/wallet';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';

export function createWallet(transaction: DatabaseTransaction, memberId: string): void {
  transaction.create(wallets, {
    id: memberId,
    memberId,
    balanceCents: 0,
    shortfallCents: 0,
    currency: 'CAD',
  });
}
