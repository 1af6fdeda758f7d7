import { TZDate } from '@date-fns/tz';
import { AggregateField } from 'firebase-admin/firestore';
import type { RequestOf, ResponseOf } from '@/domain/api';
import { addCalendarDays, getDateInTimeZone } from '@/domain/calendar';
import { employers } from '@/domain/employers/employer';
import { members } from '@/domain/members/member';
import { transactions, type WalletTransaction } from '@/domain/transactions/transaction';
import type { MemberCaller } from '../callables/caller';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/paging';
import type { Dependencies } from '../dependencies';
import { getWalletAccount, journalEntries, type JournalEntry } from '../ledger/journal';
import { assertSessionValid } from '../members/assertSessionValid';
import { buildStatementEntries } from './buildStatementEntries';

/** Returns the first instant of `month` and of the month after it. */
function getMonthInterval(month: string, timeZone: string): { start: Date; end: Date } {
  const [year = 0, monthNumber = 1] = month.split('-').map(Number);
  return {
    start: new Date(new TZDate(year, monthNumber - 1, 1, timeZone).getTime()),
    end: new Date(new TZDate(year, monthNumber, 1, timeZone).getTime()),
  };
}

async function calculateBalanceBefore(
  database: Database,
  walletId: string,
  time: Date,
): Promise<number> {
  async function sumEntries(side: 'creditAccount' | 'debitAccount'): Promise<number> {
    const result = await database
      .getCollection(journalEntries)
      .where(side, '==', getWalletAccount(walletId))
      .where('createdAt', '<', time)
      .aggregate({ totalCents: AggregateField.sum('amountCents') })
      .get();
    return result.data().totalCents;
  }

  const [creditCents, debitCents] = await Promise.all([
    sumEntries('creditAccount'),
    sumEntries('debitAccount'),
  ]);
  return creditCents - debitCents;
}

/** Reads by ID, because the row of a late capture or of a returned e-Transfer is from an earlier month. */
async function readRows(database: Database, journal: JournalEntry[]): Promise<WalletTransaction[]> {
  if (journal.length === 0) return [];
  const snapshots = await database.firestore.getAll(
    ...journal.map((entry) => database.getRef(transactions, entry.transactionId)),
  );
  return snapshots.flatMap((snapshot) => (snapshot.data() as WalletTransaction | undefined) ?? []);
}

/** Returns the caller's journal for one month of the employer's time zone. */
export async function getStatement(
  { database, clock }: Dependencies,
  caller: MemberCaller,
  { month }: RequestOf<'getStatement'>,
): Promise<ResponseOf<'getStatement'>> {
  const [member, { name: employerName, timeZone }] = await Promise.all([
    database.getDocument(members, caller.memberId),
    database.getDocument(employers, caller.employerId),
  ]);
  assertSessionValid(member, caller);

  const { start, end } = getMonthInterval(month, timeZone);
  const isFinal = clock.getCurrentTime() >= end;
  const [openingBalanceCents, journal] = await Promise.all([
    calculateBalanceBefore(database, member.id, start),
    listDocuments(
      database
        .getCollection(journalEntries)
        .where('memberId', '==', member.id)
        .where('createdAt', '>=', start)
        .where('createdAt', '<', end),
    ),
  ]);
  const rows = await readRows(database, journal);
  const entries = buildStatementEntries({ journal, rows, openingBalanceCents, timeZone });

  return {
    month,
    timeZone,
    startDate: getDateInTimeZone(start, timeZone),
    endDate: addCalendarDays(getDateInTimeZone(end, timeZone), -1),
    isFinal,
    memberName: member.displayName,
    employerName,
    openingBalanceCents,
    entries,
    closingBalanceCents: entries.at(-1)?.balanceAfterCents ?? openingBalanceCents,
  };
}
