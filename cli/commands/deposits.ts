import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { readCsvText } from '@/cli/csv/csvFile';
import {
  depositKindCell,
  getDepositColumns,
  parseDeposits,
  type DatedDepositRow,
  type DepositFileOptions,
} from '@/cli/files/deposits';
import { formatCount, formatDollars, formatTotal } from '@/cli/format';
import { importTable, type AcceptedRow, type ImportOptions } from '@/cli/importTable';
import {
  addImportCommand,
  createArgumentParser,
  createDateOrderOption,
  createYesOption,
  formatExamples,
} from '@/cli/options';
import { printLine } from '@/cli/terminal';
import type { DepositResult } from '@/domain/pay/api';

type DepositOptions = ImportOptions & DepositFileOptions;

function summarizeDeposits(rows: DatedDepositRow[]): string {
  return `${formatCount(rows.length, 'deposit')}, ${formatTotal(rows, (row) => row.amountCents)} in total`;
}

function printDepositResults(rows: AcceptedRow<DatedDepositRow, DepositResult>[]): void {
  const listDeposits = (outcome: DepositResult['outcome']): DatedDepositRow[] =>
    rows.filter(({ result }) => result.outcome === outcome).map(({ value }) => value);

  const createdDeposits = listDeposits('created');
  if (createdDeposits.length > 0) printLine(`Paid ${summarizeDeposits(createdDeposits)}.`);

  // A retry also returns `unchanged` if the previous attempt committed and its response was lost.
  const unchangedDeposits = listDeposits('unchanged');
  if (unchangedDeposits.length > 0) {
    printLine(
      `Paid by an earlier run or attempt, and not again: ${summarizeDeposits(unchangedDeposits)}.`,
    );
  }
}

async function sendDeposits(
  client: StaffClient,
  filePath: string,
  options: DepositOptions,
): Promise<void> {
  const { hasIdColumn, ...table } = parseDeposits(await readCsvText(filePath), options);

  await importTable(table, options, {
    previewColumns: {
      Contact: (row) => row.contact,
      Date: (row) => row.date ?? '',
      Kind: (row) => row.kind,
      Amount: (row) => formatDollars(row.amountCents),
    },
    summarizeRows: summarizeDeposits,
    question: 'Pay them now? A deposit cannot be taken back.',
    sendBatch: (deposits) => client.call('sendDeposits', { deposits }),
    conflictMessage: hasIdColumn
      ? 'This Deposit ID was already paid with another worker, kind or amount. If more is owed, put it on a row with a new ID. An employee number or a row number cannot be the ID.'
      : 'This worker was already paid a different amount for this date or reference. If more is owed, send only that, with a new --reference.',
    printResults: printDepositResults,
  });
}

export function addDepositCommands(program: Command, client: StaffClient): void {
  addImportCommand(program, 'send-deposits', getDepositColumns())
    .summary('pay tips, bonuses and commissions')
    .description(
      'Pays tips, bonuses and commissions into wallets at once. Running it again pays only the rows that are still unpaid.',
    )
    .option(
      '--kind <kind>',
      'with no Kind column: tip, bonus or commission',
      createArgumentParser(depositKindCell),
    )
    .option(
      '--reference <name>',
      'with no Deposit ID column, names this payout; a new name pays again',
    )
    .option('--combine', 'with no Deposit ID column, add up the rows of one worker, kind and date')
    .addOption(createDateOrderOption())
    .addOption(createYesOption())
    .addHelpText(
      'after',
      formatExamples(
        'send-deposits deposits.csv',
        'send-deposits tips.csv --kind tip --reference "Dinner 2027-01-04" --yes',
      ),
    )
    .action((filePath: string, options: DepositOptions) => sendDeposits(client, filePath, options));
}
