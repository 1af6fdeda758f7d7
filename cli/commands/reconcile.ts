import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { CommandError } from '@/cli/CommandError';
import { formatCount, formatDollars, formatTotal } from '@/cli/format';
import { formatExamples } from '@/cli/options';
import { printLine, printTable } from '@/cli/terminal';

async function reconcileLedger(client: StaffClient): Promise<void> {
  const report = await client.call('reconcileLedger', {});
  const { walletCount, walletTotalCents, employers, shortfalls, closedAccounts, mismatches } =
    report;

  printLine(
    `Owed to members: ${formatDollars(walletTotalCents)} in ${formatCount(walletCount, 'wallet')}`,
  );
  printLine(`Owed by employers: ${formatTotal(employers, (row) => row.owedCents)}`);
  printTable(employers, {
    Employer: (row) => row.name,
    'Employer ID': (row) => row.employerId,
    Owes: (row) => formatDollars(row.owedCents),
  });
  printLine(`Card shortfalls: ${formatTotal(shortfalls, (row) => row.shortfallCents)}`);
  printTable(shortfalls, {
    'Member ID': (row) => row.memberId,
    Shortfall: (row) => formatDollars(row.shortfallCents),
  });
  printLine(
    `To pay out from closed accounts: ${formatTotal(closedAccounts, (row) => row.balanceCents)}`,
  );
  printTable(closedAccounts, {
    'Member ID': (row) => row.memberId,
    Balance: (row) => formatDollars(row.balanceCents),
  });
  printLine(`Mismatches: ${mismatches.length}`);
  printTable(mismatches, {
    'Member ID': (row) => row.walletId,
    Balance: (row) => formatDollars(row.balanceCents),
    Journal: (row) => formatDollars(row.journalCents),
    History: (row) => formatDollars(row.historyCents),
  });
  printLine(`Skipped documents: ${report.skippedDocumentCount}`);

  if (mismatches.length > 0) {
    throw new CommandError(
      `The balance, journal and history differ in ${formatCount(mismatches.length, 'wallet')}.`,
    );
  }
  if (report.skippedDocumentCount > 0) {
    throw new CommandError(
      `${formatCount(report.skippedDocumentCount, 'document')} could not be checked. See the server's error log.`,
    );
  }
}

export function addReconcileCommands(program: Command, client: StaffClient): void {
  program
    .command('reconcile')
    .summary('check every wallet, and print who owes what')
    .description(
      'Checks every wallet against the journal and its history. It changes nothing, and fails if they differ or a document is malformed.',
    )
    .addHelpText('after', formatExamples('reconcile'))
    .action(() => reconcileLedger(client));
}
