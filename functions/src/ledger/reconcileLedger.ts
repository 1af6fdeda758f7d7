import type { ResponseOf } from '@/domain/api';
import { employers } from '@/domain/employers/employer';
import type { WalletTotals } from '@/domain/ledger/api';
import { sumCents } from '@/domain/money';
import { listDocuments } from '../database/paging';
import type { Dependencies } from '../dependencies';
import { getEmployerAccount, getWalletAccount } from './journal';
import { readLedgerTotals, type LedgerTotals } from './readLedgerTotals';

const WALLET_ACCOUNT_PREFIX = getWalletAccount('');

/** Checks every wallet against the journal and its history, logs each mismatch, and totals the accounts. */
export async function reconcileLedger({
  database,
  logger,
}: Dependencies): Promise<ResponseOf<'reconcileLedger'>> {
  const ledger = await readLedgerTotals(database);
  const allEmployers = await listDocuments(database.getCollection(employers));
  const allWallets = [...ledger.walletById.values()];

  const mismatches = listWalletTotals(ledger).filter((totals) => !isWalletConsistent(totals));
  for (const mismatch of mismatches) {
    logger.error(`Wallet ${mismatch.walletId} does not match its journal or history`, mismatch);
  }

  return {
    mismatches,
    walletCount: allWallets.length,
    walletTotalCents: sumCents(allWallets.map((wallet) => wallet.balanceCents)),
    accountTotals: [...ledger.journalCentsByAccount]
      .filter(([account]) => !account.startsWith(WALLET_ACCOUNT_PREFIX))
      .map(([account, totalCents]) => ({ account, totalCents }))
      .sort((first, second) => first.account.localeCompare(second.account)),
    employers: allEmployers.map(({ id, name }) => ({
      employerId: id,
      name,
      owedCents: 0 - (ledger.journalCentsByAccount.get(getEmployerAccount(id)) ?? 0),
    })),
    shortfalls: allWallets
      .filter((wallet) => wallet.shortfallCents > 0)
      .map(({ memberId, shortfallCents }) => ({ memberId, shortfallCents })),
    closedAccounts: allWallets
      .filter((wallet) => wallet.balanceCents > 0 && ledger.closedMemberIds.has(wallet.memberId))
      .map(({ memberId, balanceCents }) => ({ memberId, balanceCents })),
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
