import type { ResponseOf } from '@/domain/api';
import type { WalletTotals } from '@/domain/ledger/api';
import { sumCents } from '@/domain/money';
import type { Dependencies } from '../dependencies';
import { getWalletAccount } from './journal';
import { readLedgerTotals, type LedgerTotals, type WalletPage } from './readLedgerTotals';

/** One invocation must have time to read the whole history of this many wallets. */
export const WALLET_PAGE_SIZE = 4_000;
const WALLET_ACCOUNT_PREFIX = getWalletAccount('');

export type PageReport = Omit<ResponseOf<'reconcileLedger'>, 'employers'> &
  Pick<LedgerTotals, 'nextWalletId'>;

/** Checks each wallet of `page` against the journal and its history, and logs each mismatch. */
export async function reconcileWalletPage(
  dependencies: Dependencies,
  page: WalletPage,
): Promise<PageReport> {
  const { logger } = dependencies;
  const ledger = await readLedgerTotals(dependencies, page);
  const pageWallets = [...ledger.walletById.values()];

  const mismatches = listWalletTotals(ledger).filter((totals) => !isWalletConsistent(totals));
  for (const mismatch of mismatches) {
    logger.error(`Wallet ${mismatch.walletId} does not match its journal or history`, mismatch);
  }

  return {
    mismatches,
    skippedDocumentCount: ledger.malformedDocumentCount,
    walletCount: pageWallets.length,
    walletTotalCents: sumCents(pageWallets.map((wallet) => wallet.balanceCents)),
    accountTotals: [...ledger.journalCentsByAccount]
      .filter(([account]) => !account.startsWith(WALLET_ACCOUNT_PREFIX))
      .map(([account, totalCents]) => ({ account, totalCents })),
    shortfalls: pageWallets
      .filter((wallet) => wallet.shortfallCents > 0)
      .map(({ memberId, shortfallCents }) => ({ memberId, shortfallCents })),
    closedAccounts: pageWallets
      .filter((wallet) => wallet.balanceCents > 0 && ledger.closedMemberIds.has(wallet.memberId))
      .map(({ memberId, balanceCents }) => ({ memberId, balanceCents })),
    nextWalletId: ledger.nextWalletId,
  };
}

/** Includes a wallet that has journal entries or history but no document. */
function listWalletTotals(ledger: LedgerTotals): WalletTotals[] {
  const { walletById, journalCentsByAccount, historyCentsByWalletId } = ledger;
  const journalWalletIds = [...journalCentsByAccount.keys()]
    .filter((account) => account.startsWith(WALLET_ACCOUNT_PREFIX))
    .map((account) => account.slice(WALLET_ACCOUNT_PREFIX.length));
  const walletIds = new Set([
    ...walletById.keys(),
    ...journalWalletIds,
    ...historyCentsByWalletId.keys(),
  ]);

  return [...walletIds].map((walletId) => ({
    walletId,
    balanceCents: walletById.get(walletId)?.balanceCents ?? 0,
    journalCents: journalCentsByAccount.get(getWalletAccount(walletId)) ?? 0,
    historyCents: historyCentsByWalletId.get(walletId) ?? 0,
  }));
}

function isWalletConsistent({ balanceCents, journalCents, historyCents }: WalletTotals): boolean {
  return balanceCents >= 0 && balanceCents === journalCents && balanceCents === historyCents;
}
