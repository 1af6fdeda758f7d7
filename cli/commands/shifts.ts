import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { readCsvText } from '@/cli/csv/csvFile';
import { getShiftColumns, parseShifts, type ShiftFileOptions } from '@/cli/files/shifts';
import { formatCount, formatDollars, formatOutcomes, formatTotal } from '@/cli/format';
import { importTable, type AcceptedRow, type ImportOptions } from '@/cli/importTable';
import {
  addImportCommand,
  createDateOrderOption,
  createYesOption,
  formatExamples,
} from '@/cli/options';
import { printLine } from '@/cli/terminal';
import type { ShiftResult, ShiftRow } from '@/domain/pay/api';

interface ShiftOptions extends ImportOptions, ShiftFileOptions {
  correct?: boolean;
}

function printShiftResults(rows: AcceptedRow<ShiftRow, ShiftResult>[]): void {
  for (const { lineNumber, value, result } of rows) {
    const { previous } = result;
    if (previous && (previous.grossCents !== value.grossCents || previous.date !== value.date)) {
      printLine(
        `Line ${lineNumber}: Corrected ${value.contact} from ${formatDollars(previous.grossCents)} on ${previous.date} to ${formatDollars(value.grossCents)} on ${value.date}.`,
      );
    }
    if (result.isNetPayOutdated) {
      printLine(
        `Line ${lineNumber}: The net pay of ${value.contact} does not include this change. Run submit-net-pay again before payday.`,
      );
    }
  }
  printLine(`Shifts: ${formatOutcomes(rows)}.`);
}

async function importShifts(
  client: StaffClient,
  filePath: string,
  options: ShiftOptions,
): Promise<void> {
  const { correct = false } = options;
  const { hasIdColumn, ...table } = parseShifts(await readCsvText(filePath), options);

  await importTable(table, options, {
    previewColumns: {
      Contact: (row) => row.contact,
      Date: (row) => row.date,
      Hours: (row) => String(row.hours),
      'Gross pay': (row) => formatDollars(row.grossCents),
      Status: (row) => row.status,
    },
    summarizeRows: (rows) =>
      `${formatCount(rows.length, 'shift')}, ${formatTotal(rows, (row) => row.grossCents)} gross`,
    // A scheduled import has no terminal, and must not stop.
    question: process.stdin.isTTY
      ? 'Record them now? Workers can take pay for approved shifts at once.'
      : undefined,
    // A changed row may be another shift: a second one that day, or one with a reused row number as its ID.
    sendBatch: (shifts) =>
      client.call('recordShifts', {
        shifts,
        allowCorrections: hasIdColumn || correct,
        allowDateChanges: correct,
      }),
    conflictMessage: hasIdColumn
      ? 'A shift of another worker or date has this Shift ID. Give the row its own ID or, to change that shift’s date, add --correct.'
      : 'This worker already has a different amount on this date. Put the day’s total in the file, and add --correct to replace it.',
    printResults: printShiftResults,
  });
}

export function addShiftCommands(program: Command, client: StaffClient): void {
  addImportCommand(program, 'import-shifts', getShiftColumns())
    .summary('record, approve or correct shifts')
    .description(
      'Records the shifts of a timesheet. Importing it again changes nothing, and a changed row corrects its shift until payday. With no Status column, every shift is approved.',
    )
    .addOption(createDateOrderOption())
    .option('--combine', 'with no Shift ID column, add up the rows of one worker and date')
    .option('--correct', 'accept a new date for a Shift ID or, with no such column, a new amount')
    .addOption(createYesOption())
    .addHelpText(
      'after',
      formatExamples(
        'import-shifts timesheet.csv',
        'import-shifts quarts.csv --date-order dmy --dry-run',
      ),
    )
    .action((filePath: string, options: ShiftOptions) => importShifts(client, filePath, options));
}
