import { z } from 'zod/v3';
import { calendarDateSchema, getDateInTimeZone } from '@/domain/calendar';
import { defineCollection, timestampSchema } from '@/domain/collection';
import { centsSchema, sumCents } from '@/domain/money';
import type { Database } from '../database/Database';
import { SCHEDULE_TIME_ZONE } from '../definitions';
import { mergeAccountTotals } from './accountTotals';
import { providerAccounts } from './journal';
import type { PageReport } from './reconcileWalletPage';

const LATEST_RUN_ID = 'latest';

/** The cursor of a daily reconciliation, and the totals of the pages before it. */
const reconciliationRunSchema = z.object({
  id: z.string(),
  startDate: calendarDateSchema,
  /** Null before the first page and after the last. */
  nextWalletId: z.string().nullable(),
  isComplete: z.boolean(),
  walletCount: z.number().int(),
  mismatchCount: z.number().int(),
  skippedDocumentCount: z.number().int(),
  walletTotalCents: centsSchema,
  shortfallTotalCents: centsSchema,
  accountTotals: z.array(z.object({ account: z.string(), totalCents: centsSchema })),
  updatedAt: timestampSchema,
});
export type ReconciliationRun = z.infer<typeof reconciliationRunSchema>;

const reconciliationRuns = defineCollection('reconciliationRuns', reconciliationRunSchema);

/** Returns the incomplete run or today's run, and otherwise starts a new one. */
export function startOrResumeRun(database: Database): Promise<ReconciliationRun> {
  return database.runTransaction(async (transaction) => {
    const { storedRun } = await transaction.read({
      optional: { storedRun: database.getRef(reconciliationRuns, LATEST_RUN_ID) },
    });
    const today = getDateInTimeZone(transaction.now, SCHEDULE_TIME_ZONE);
    if (storedRun && (!storedRun.isComplete || storedRun.startDate === today)) return storedRun;

    const run: ReconciliationRun = {
      id: LATEST_RUN_ID,
      startDate: today,
      nextWalletId: null,
      isComplete: false,
      walletCount: 0,
      mismatchCount: 0,
      skippedDocumentCount: 0,
      walletTotalCents: 0,
      shortfallTotalCents: 0,
      accountTotals: [],
      updatedAt: transaction.now,
    };
    transaction.set(reconciliationRuns, run);
    return run;
  });
}

export function addPageToRun(run: ReconciliationRun, report: PageReport): ReconciliationRun {
  const shortfallCents = sumCents(report.shortfalls.map((shortfall) => shortfall.shortfallCents));
  return {
    ...run,
    nextWalletId: report.nextWalletId,
    isComplete: report.nextWalletId === null,
    walletCount: run.walletCount + report.walletCount,
    mismatchCount: run.mismatchCount + report.mismatches.length,
    skippedDocumentCount: run.skippedDocumentCount + report.skippedDocumentCount,
    walletTotalCents: run.walletTotalCents + report.walletTotalCents,
    shortfallTotalCents: run.shortfallTotalCents + shortfallCents,
    accountTotals: mergeAccountTotals([...run.accountTotals, ...report.accountTotals]),
  };
}

/**
 * Returns the sum of the balances. Of a member transfer between two pages, the run sees only one
 * half, and the transfer account holds the opposite amount, so adding that account cancels it.
 */
export function getWalletTotalCents({
  walletTotalCents,
  accountTotals,
}: ReconciliationRun): number {
  const transfers = accountTotals.find(
    ({ account }) => account === providerAccounts.memberTransfers,
  );
  return walletTotalCents + (transfers?.totalCents ?? 0);
}

/**
 * Stores the cursor and its totals in one write. An overlapping invocation can therefore cause a
 * page to be read again, but never to be counted twice.
 */
export async function saveRun(
  database: Database,
  run: ReconciliationRun,
  now: Date,
): Promise<void> {
  await database.getRef(reconciliationRuns, run.id).set({ ...run, updatedAt: now });
}
