import { getDateInTimeZone } from '@/domain/calendar';
import type { StatementEntry } from '@/domain/statements/statement';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { getWalletAccount, type JournalEntry } from '../ledger/journal';

interface StatementSource {
  journal: JournalEntry[];
  /** The history row of every entry in `journal`. */
  rows: WalletTransaction[];
  openingBalanceCents: number;
  timeZone: string;
}

function getChangeCents({ creditAccount, memberId, amountCents }: JournalEntry): number {
  return creditAccount === getWalletAccount(memberId) ? amountCents : -amountCents;
}

/** The entries of one commit have equal times. Credits go first, so the running balance is never negative. */
function compareEntries(first: JournalEntry, second: JournalEntry): number {
  return (
    first.createdAt.getTime() - second.createdAt.getTime() ||
    getChangeCents(second) - getChangeCents(first)
  );
}

/** Returns the journal entries of one member in chronological order, each with its running balance. */
export function buildStatementEntries({
  journal,
  rows,
  openingBalanceCents,
  timeZone,
}: StatementSource): StatementEntry[] {
  const rowById = new Map(rows.map((row) => [row.id, row]));
  let balanceCents = openingBalanceCents;

  return [...journal].sort(compareEntries).map((entry) => {
    const row = rowById.get(entry.transactionId);
    if (!row) throw new Error(`Journal entry ${entry.id} has no row ${entry.transactionId}`);
    const { type, category, merchant, counterpartyName, depositKind, disputeId } = row;
    const amountCents = getChangeCents(entry);
    balanceCents += amountCents;

    return {
      id: entry.id,
      transactionId: row.id,
      createdAt: entry.createdAt.toISOString(),
      date: getDateInTimeZone(entry.createdAt, timeZone),
      amountCents,
      balanceAfterCents: balanceCents,
      isAdjustment: entry.createdAt > row.createdAt,
      type,
      category,
      // A callable encodes an undefined field as null, so an absent field has no key.
      ...(merchant && { merchant }),
      ...(counterpartyName && { counterpartyName }),
      ...(depositKind && { depositKind }),
      ...(disputeId && { disputeId }),
    };
  });
}
