import { addMinutes } from 'date-fns/addMinutes';
import type { Dependencies } from '../dependencies';
import { listEmployerTotals } from './accountTotals';
import { countUnassignedDocuments } from './countUnassignedDocuments';
import { getReadTime } from './readLedgerTotals';
import { reconcileWalletPage, WALLET_PAGE_SIZE } from './reconcileWalletPage';
import {
  addPageToRun,
  getWalletTotalCents,
  saveRun,
  startOrResumeRun,
  type ReconciliationRun,
} from './reconciliationRun';

/** No page starts after this time, which leaves the last one 10 minutes before the job's timeout. */
const TIME_BUDGET_MINUTES = 20;

/**
 * Checks every wallet once a day, and resumes an interrupted run at its stored cursor. It logs before
 * it saves the cursor, so a crash can repeat a log entry but cannot lose one.
 */
export async function reconcileLedgerDaily(
  dependencies: Dependencies,
  pageSize = WALLET_PAGE_SIZE,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const deadline = addMinutes(clock.getCurrentTime(), TIME_BUDGET_MINUTES);
  let run = await startOrResumeRun(database);

  while (!run.isComplete) {
    const report = await reconcileWalletPage(dependencies, {
      startWalletId: run.nextWalletId,
      pageSize,
      // A run can outlast a read time, so each page has its own.
      readTime: await getReadTime(database),
    });
    for (const account of report.closedAccounts) {
      logger.info('Closed account needs a payout', account);
    }
    run = addPageToRun(run, report);
    if (run.isComplete) {
      run = await addUnassignedDocuments(dependencies, run);
      await logTotals(dependencies, run);
    }
    const now = clock.getCurrentTime();
    await saveRun(database, run, now);
    if (now >= deadline) return;
  }
}

/** Logs a failed count, which can time out on a large ledger and must not keep `run` from ending. */
async function addUnassignedDocuments(
  dependencies: Dependencies,
  run: ReconciliationRun,
): Promise<ReconciliationRun> {
  const readTime = await getReadTime(dependencies.database);
  try {
    const unassignedCount = await countUnassignedDocuments(dependencies, readTime);
    return { ...run, skippedDocumentCount: run.skippedDocumentCount + unassignedCount };
  } catch (error) {
    dependencies.logger.error('Counting the documents without a wallet ID failed', error);
    return run;
  }
}

/** Logs each employer separately, because a log entry holds at most 256 KB. */
async function logTotals(
  { database, logger }: Dependencies,
  run: ReconciliationRun,
): Promise<void> {
  const employerTotals = await listEmployerTotals(database, run.accountTotals);

  logger.info('Reconciled the ledger', {
    walletCount: run.walletCount,
    mismatchCount: run.mismatchCount,
    skippedDocumentCount: run.skippedDocumentCount,
    walletTotalCents: getWalletTotalCents(run),
    shortfallTotalCents: run.shortfallTotalCents,
  });
  for (const employer of employerTotals) logger.info('Employer account total', employer);
}
