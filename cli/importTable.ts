import { hasErrorCode } from '@/domain/errors';
import { CommandError } from './CommandError';
import type { LineMessage, NumberedRow, Table } from './csv/table';
import { describeRefusal } from './errorMessages';
import { formatCount } from './format';
import { sendRows, type SendBatch } from './sendRows';
import {
  printDiagnostic,
  printLine,
  printTable,
  requireConfirmation,
  type ConfirmationOptions,
  type TableColumns,
} from './terminal';

export interface ImportOptions extends ConfirmationOptions {
  dryRun?: boolean;
}

export interface AcceptedRow<Row, Success> extends NumberedRow<Row> {
  result: Success;
}

interface ImportPlan<Row, Success> {
  previewColumns: TableColumns<Row>;
  /** Returns the count and the total, such as "3 shifts, $420.00 gross". */
  summarizeRows(rows: Row[]): string;
  /** If set, the administrator must confirm it before anything is sent. */
  question?: string;
  sendBatch: SendBatch<Row, Success>;
  /** Explains `external_id_conflict`, whose cause depends on the kind of file. */
  conflictMessage?: string;
  printResults(rows: AcceptedRow<Row, Success>[]): void;
}

function printFailure({ lineNumber, message }: LineMessage): void {
  printDiagnostic(`Line ${lineNumber}: ${message}`);
}

/** Prints each refusal as it arrives, then the results. Returns the count of accepted rows. */
async function submitRows<Row, Success>(
  rows: NumberedRow<Row>[],
  plan: ImportPlan<Row, Success>,
): Promise<number> {
  const acceptedRows: AcceptedRow<Row, Success>[] = [];
  try {
    for await (const { result, ...row } of sendRows(rows, plan.sendBatch)) {
      if (result.ok) {
        acceptedRows.push({ ...row, result });
      } else {
        const message = result.errorCode === 'external_id_conflict' ? plan.conflictMessage : null;
        printFailure({ ...row, message: message ?? describeRefusal(result) });
      }
    }
    return acceptedRows.length;
  } catch (error) {
    if (!hasErrorCode(error, 'unavailable')) throw error;
    throw new CommandError(
      'Sunup stopped answering before the end of the file. Run the same command again: no row is counted twice.',
    );
  } finally {
    if (acceptedRows.length > 0) plan.printResults(acceptedRows);
  }
}

/** Sends the valid rows of `table`, or previews them. Throws afterwards if any row failed. */
export async function importTable<Row, Success>(
  { rows, failures, notes }: Table<Row>,
  options: ImportOptions,
  plan: ImportPlan<Row, Success>,
): Promise<void> {
  // Without "--", npm consumes --dry-run and exposes it only as this variable.
  const isDryRun = options.dryRun || process.env.npm_config_dry_run === 'true';
  const values = rows.map(({ value }) => value);
  if (isDryRun) printTable(values, plan.previewColumns);
  notes.forEach(printDiagnostic);
  failures.toSorted((first, second) => first.lineNumber - second.lineNumber).forEach(printFailure);
  printLine(`Read ${plan.summarizeRows(values)}.`);

  let failedCount = failures.length;
  if (isDryRun) {
    printLine('This was a dry run: nothing was sent.');
  } else if (rows.length > 0) {
    if (plan.question) await requireConfirmation(plan.question, options);
    failedCount += rows.length - (await submitRows(rows, plan));
  }

  if (failedCount > 0) {
    throw new CommandError(`${formatCount(failedCount, 'row')} failed. See the lines above.`);
  }
}
