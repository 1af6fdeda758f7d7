import { sumCents } from '@/domain/money';
import type { Dependencies } from '../dependencies';
import { reconcileLedger } from './reconcileLedger';

/** Reconciles the ledger and logs the report in parts, because a log entry holds at most 256 KB. */
export async function logReconciliation(dependencies: Dependencies): Promise<void> {
  const { logger } = dependencies;
  const report = await reconcileLedger(dependencies);

  logger.info('Reconciled the ledger', {
    walletCount: report.walletCount,
    mismatchCount: report.mismatches.length,
    walletTotalCents: report.walletTotalCents,
    shortfallTotalCents: sumCents(report.shortfalls.map(({ shortfallCents }) => shortfallCents)),
  });
  for (const employer of report.employers) logger.info('Employer account total', employer);
  for (const account of report.closedAccounts) {
    logger.info('Closed account needs a payout', account);
  }
}
