import type { Dependencies } from '../dependencies';
import { listEmployerTotals } from './accountTotals';
import { getReadTime } from './readLedgerTotals';
import { reconcileWalletPage, WALLET_PAGE_SIZE } from './reconcileWalletPage';
import {
  addPageToRun,
  saveRun,
  startOrResumeRun,
  type ReconciliationRun,
} from './reconciliationRun';

/**
 * Checks every wallet once a day, and resumes an interrupted run at its stored cursor. It logs before
 * it saves the cursor, so a crash can repeat a log entry but cannot lose one.
 */
export async function reconcileLedgerDaily(
  dependencies: Dependencies,
  pageSize = WALLET_PAGE_SIZE,
): Promise<void> {
  const { database, clock, logger } = dependencies;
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
    if (run.isComplete) await logTotals(dependencies, run);
    await saveRun(database, run, clock.getCurrentTime());
  }
}

/** Logs each employer separately, because a log entry holds at most 256 KB. */
async function logTotals(
  { database, logger }: Dependencies,
  run: ReconciliationRun,
): Promise<void> {
  const { walletCount, mismatchCount, walletTotalCents, shortfallTotalCents } = run;
  const employerTotals = await listEmployerTotals(database, run.accountTotals);

  logger.info('Reconciled the ledger', {
    walletCount,
    mismatchCount,
    walletTotalCents,
    shortfallTotalCents,
  });
  for (const employer of employerTotals) logger.info('Employer account total', employer);
}
