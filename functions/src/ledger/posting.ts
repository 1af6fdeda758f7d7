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

function buildRow(wallet: Wallet, fields: RowFields, now: Date): WalletTransaction {
  const name = fields.merchant ?? fields.counterpartyName;
  return {
    cashbackCents: 0,
    createdAt: now,
    ...fields,
    walletId: wallet.id,
    memberId: wallet.memberId,
    searchName: name && normalizeSearchText(name),
  };
}

/** Writes the row that covers (positive `amountCents`) or repays (negative) a shortfall. */
function addShortfallRow(
  transaction: DatabaseTransaction,
  wallet: Wallet,
  relatedTransactionId: string,
  amountCents: number,
): void {
  const fields: RowFields = {
    id: randomUUID(),
    type: amountCents > 0 ? 'shortfall_cover' : 'shortfall_repayment',
    amountCents,
    status: 'posted',
    category: 'transfer',
    relatedTransactionId,
  };
  const row = buildRow(wallet, fields, transaction.now);
  transaction.create(transactions, row);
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

  const shortfallCents = (previousRow?.shortfallCents ?? 0) + uncoveredCents || undefined;
  const savedRow = buildRow(wallet, { ...row, shortfallCents }, transaction.now);
  // `create` fails the commit for a row that exists but was not read, which would be paid twice.
  if (previousRow) transaction.set(transactions, savedRow);
  else transaction.create(transactions, savedRow);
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
