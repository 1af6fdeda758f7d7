import { randomUUID } from 'node:crypto';
import { RefusalError } from '@/domain/errors';
import { wallets, type Wallet } from '@/domain/ledger/wallet';
import { normalizeSearchText } from '@/domain/text';
import {
  getBalanceEffectCents,
  transactions,
  type WalletTransaction,
} from '@/domain/transactions/transaction';
import type { DatabaseTransaction } from '../database/DatabaseTransaction';
import { addJournalEntry, providerAccounts, type CounterpartyAccount } from './journal';

type DefaultedField = 'walletId' | 'memberId' | 'cashbackCents' | 'createdAt';
export type RowFields = Omit<WalletTransaction, DefaultedField> &
  Partial<Pick<WalletTransaction, DefaultedField>>;

export interface Posting {
  /** The history row as it is after the posting. */
  row: RowFields;
  /** The same row as read in this transaction, if it exists. The balance moves by the difference. */
  previousRow?: WalletTransaction | null;
  counterpartyAccount: CounterpartyAccount;
  /** For a debit that the card network forces: the part above the balance becomes a shortfall. */
  allowShortfall?: boolean;
}

function saveRow(
  transaction: DatabaseTransaction,
  wallet: Wallet,
  fields: RowFields,
): WalletTransaction {
  const name = fields.merchant ?? fields.counterpartyName;
  const row: WalletTransaction = {
    cashbackCents: 0,
    createdAt: transaction.now,
    ...fields,
    walletId: wallet.id,
    memberId: wallet.memberId,
    searchName: name && normalizeSearchText(name),
  };
  transaction.set(transactions, row);
  return row;
}

/** Writes the row that covers (positive `amountCents`) or repays (negative) a shortfall. */
function addShortfallRow(
  transaction: DatabaseTransaction,
  wallet: Wallet,
  relatedTransactionId: string,
  amountCents: number,
): void {
  const row = saveRow(transaction, wallet, {
    id: randomUUID(),
    type: amountCents > 0 ? 'shortfall_cover' : 'shortfall_repayment',
    amountCents,
    status: 'posted',
    category: 'transfer',
    relatedTransactionId,
  });
  addJournalEntry(transaction, row, providerAccounts.shortfall, amountCents);
}

/**
 * The only writer of a balance. It saves the history row, journals the change and updates the wallet
 * together, so the three always agree. Pass the returned wallet to a further posting in `transaction`.
 */
export function postToWallet(
  transaction: DatabaseTransaction,
  wallet: Wallet,
  { row, previousRow, counterpartyAccount, allowShortfall = false }: Posting,
): Wallet {
  const changeCents =
    getBalanceEffectCents(row) - (previousRow ? getBalanceEffectCents(previousRow) : 0);
  const uncoveredCents = Math.max(0, -changeCents - wallet.balanceCents);
  if (uncoveredCents > 0 && !allowShortfall) {
    throw new RefusalError(
      'insufficient_funds',
      `A debit of ${-changeCents} cents exceeds balanceCents ${wallet.balanceCents}`,
      {
        availableCents: wallet.balanceCents,
      },
    );
  }

  const rowShortfallCents = (previousRow?.shortfallCents ?? 0) + uncoveredCents;
  const savedRow = saveRow(transaction, wallet, {
    ...row,
    shortfallCents: rowShortfallCents || undefined,
  });
  if (changeCents === 0) return wallet;
  addJournalEntry(transaction, savedRow, counterpartyAccount, changeCents);

  // A wallet has a balance or a shortfall, never both: a credit repays the shortfall first.
  const netCents = wallet.balanceCents - wallet.shortfallCents + changeCents;
  const totals = { balanceCents: Math.max(0, netCents), shortfallCents: Math.max(0, -netCents) };
  if (totals.shortfallCents !== wallet.shortfallCents) {
    addShortfallRow(transaction, wallet, row.id, totals.shortfallCents - wallet.shortfallCents);
  }
  transaction.update(wallets, wallet.id, totals);
  return { ...wallet, ...totals };
}
