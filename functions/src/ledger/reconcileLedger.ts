import type { ResponseOf } from '@/domain/api';
import { sumCents } from '@/domain/money';
import type { Dependencies } from '../dependencies';
import { listEmployerTotals, mergeAccountTotals } from './accountTotals';
import { countUnassignedDocuments } from './countUnassignedDocuments';
import { getReadTime } from './readLedgerTotals';
import { reconcileWalletPage, WALLET_PAGE_SIZE, type PageReport } from './reconcileWalletPage';

/** Checks every wallet and totals the accounts, all as they were at one instant. */
export async function reconcileLedger(
  dependencies: Dependencies,
  pageSize = WALLET_PAGE_SIZE,
): Promise<ResponseOf<'reconcileLedger'>> {
  const { database } = dependencies;
  const readTime = await getReadTime(database);
  const reports: PageReport[] = [];
  let startWalletId: string | null = null;
  do {
    const report = await reconcileWalletPage(dependencies, { startWalletId, pageSize, readTime });
    reports.push(report);
    startWalletId = report.nextWalletId;
  } while (startWalletId !== null);

  const malformedCount = reports.reduce((count, report) => count + report.skippedDocumentCount, 0);
  const unassignedCount = await countUnassignedDocuments(dependencies, readTime);
  const accountTotals = mergeAccountTotals(reports.flatMap((report) => report.accountTotals));
  return {
    mismatches: reports.flatMap((report) => report.mismatches),
    skippedDocumentCount: malformedCount + unassignedCount,
    walletCount: reports.reduce((count, report) => count + report.walletCount, 0),
    walletTotalCents: sumCents(reports.map((report) => report.walletTotalCents)),
    accountTotals,
    employers: await listEmployerTotals(database, accountTotals),
    shortfalls: reports.flatMap((report) => report.shortfalls),
    closedAccounts: reports.flatMap((report) => report.closedAccounts),
  };
}
