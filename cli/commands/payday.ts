import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { CommandError } from '@/cli/CommandError';
import { readCsvText } from '@/cli/csv/csvFile';
import { netPayColumns, parseNetPay } from '@/cli/files/netPay';
import { formatCount, formatDollars, formatOutcomes, formatTotal } from '@/cli/format';
import { importTable, type ImportOptions } from '@/cli/importTable';
import {
  addImportCommand,
  createPeriodOption,
  createYesOption,
  formatExamples,
} from '@/cli/options';
import { printLine, printTable, requireConfirmation } from '@/cli/terminal';
import type { CalendarDate } from '@/domain/calendar';

interface PaydayOptions extends ImportOptions {
  period: CalendarDate;
}

async function submitNetPay(
  client: StaffClient,
  filePath: string,
  options: PaydayOptions,
): Promise<void> {
  const payPeriodStart = options.period;
  await importTable(parseNetPay(await readCsvText(filePath)), options, {
    previewColumns: {
      Contact: (row) => row.contact,
      'Net pay': (row) => formatDollars(row.netPayCents),
    },
    summarizeRows: (rows) =>
      `net pay for ${formatCount(rows.length, 'worker')}, ${formatTotal(rows, (row) => row.netPayCents)} in total`,
    question: `Pay these wages on the payday of the period that starts on ${payPeriodStart}?`,
    sendBatch: (payments) => client.call('submitNetPay', { payPeriodStart, payments }),
    printResults: (rows) => printLine(`Net pay: ${formatOutcomes(rows)}.`),
  });
}

async function settlePeriod(client: StaffClient, options: PaydayOptions): Promise<void> {
  const request = { payPeriodStart: options.period };
  const { period, members } = await client.call('getPayrollReport', request);

  const blockingRows = members.filter((row) => row.isNetPayMissing);
  if (blockingRows.length > 0) {
    printTable(blockingRows, { Name: (row) => row.displayName, Contact: (row) => row.contact });
    throw new CommandError(
      'Nothing was paid. Send the net pay of these workers with submit-net-pay, then settle.',
    );
  }

  const unpaidRows = members.filter((row) => row.status === 'open');
  printLine(
    `Pay period ${period.startDate} to ${period.endDate}, with payday on ${period.payday}.`,
  );
  printLine(
    `To pay: ${formatCount(unpaidRows.length, 'worker')}, ${formatTotal(unpaidRows, (row) => row.dueCents)} after advances.`,
  );
  const grossPayRows = unpaidRows.filter((row) => row.netPayCents === null && row.grossCents > 0);
  if (grossPayRows.length > 0) {
    printLine(
      `No net pay was submitted for ${formatCount(grossPayRows.length, 'worker')}, who will get gross pay with no deductions.`,
    );
  }
  await requireConfirmation('Close the period and pay them now? This cannot be undone.', options);

  const { nextPayday } = await client.call('settlePayPeriod', request);
  // The response counts only the last attempt, so the totals come from a new report.
  const { members: paidRows } = await client.call('getPayrollReport', request);
  printLine(
    `The period is settled: ${formatCount(paidRows.length, 'worker')}, ${formatTotal(paidRows, (row) => row.creditedCents)} in total. The next payday is ${nextPayday}.`,
  );
}

// --period has no default: once a period is settled, a repeated command would act on the next one.
export function addPaydayCommands(program: Command, client: StaffClient): void {
  addImportCommand(program, 'submit-net-pay', netPayColumns)
    .summary('set the wages that payday pays')
    .description(
      'Sets each worker’s wages for a period, after tax and deductions. Do not subtract advances: Sunup does that on payday.',
    )
    .addOption(createPeriodOption().makeOptionMandatory())
    .addOption(createYesOption())
    .addHelpText('after', formatExamples('submit-net-pay net-pay.csv --period 2026-12-28'))
    .action((filePath: string, options: PaydayOptions) => submitNetPay(client, filePath, options));

  program
    .command('settle')
    .summary('close a pay period and pay it now')
    .description(
      'Closes a pay period and pays each worker their wages minus advances, without waiting for payday. Running it again pays only those who are still unpaid.',
    )
    .addOption(createPeriodOption().makeOptionMandatory())
    .addOption(createYesOption())
    .addHelpText('after', formatExamples('settle --period 2026-12-28'))
    .action((options: PaydayOptions) => settlePeriod(client, options));
}
