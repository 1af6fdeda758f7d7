import { confirm, password } from '@inquirer/prompts';
import CliTable from 'cli-table3';
import { CommandError } from './CommandError';

const PROGRESS_INTERVAL_SECONDS = 5;
const TABLE_PAGE_SIZE = 100;
// Everything that can move the cursor, start an escape sequence or reorder a line, except LF.
const CONTROL_CHARACTER_PATTERN = /(?!\n)[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;
const promptContext = { output: process.stderr };

/** Formats the cells of a table, by column header. */
export type TableColumns<Row> = Record<string, (row: Row) => string>;

export interface ConfirmationOptions {
  yes?: boolean;
}

/** Names, messages and file contents are untrusted, so all output passes through this function. */
function replaceControlCharacters(text: string): string {
  return text.replaceAll('\t', ' ').replace(CONTROL_CHARACTER_PATTERN, '\uFFFD');
}

export function printLine(text: string): void {
  console.log(replaceControlCharacters(text));
}

/** Prints an error, a note or progress to standard error. */
export function printDiagnostic(text: string): void {
  console.error(replaceControlCharacters(text));
}

/** Returns the header row, then one row of cells for each of `rows`. */
export function formatCells<Row>(rows: Row[], columns: TableColumns<Row>): string[][] {
  const formatters = Object.values(columns);
  return [Object.keys(columns), ...rows.map((row) => formatters.map((format) => format(row)))];
}

/** Prints nothing if `rows` is empty. cli-table3 takes quadratic time, so a long table is paged. */
export function printTable<Row>(rows: Row[], columns: TableColumns<Row>): void {
  for (let startIndex = 0; startIndex < rows.length; startIndex += TABLE_PAGE_SIZE) {
    const [head, ...body] = formatCells(
      rows.slice(startIndex, startIndex + TABLE_PAGE_SIZE),
      columns,
    );
    const table = new CliTable({ head, style: { head: [], border: [], compact: true } });
    for (const cells of body) table.push(cells.map(replaceControlCharacters));
    printLine(table.toString());
  }
}

/** Awaits `task`, printing the elapsed time while it runs. */
export async function showProgress<Result>(task: Promise<Result>): Promise<Result> {
  let elapsedSeconds = 0;
  const timer = setInterval(() => {
    elapsedSeconds += PROGRESS_INTERVAL_SECONDS;
    printDiagnostic(`Waiting for Sunup… ${elapsedSeconds} s`);
  }, PROGRESS_INTERVAL_SECONDS * 1000);
  return task.finally(() => clearInterval(timer));
}

/** Returns only if the administrator passed `--yes` or answers yes to `question`. */
export async function requireConfirmation(
  question: string,
  options: ConfirmationOptions,
): Promise<void> {
  if (options.yes) return;
  if (!process.stdin.isTTY) {
    throw new CommandError(
      'Nothing was changed. This command asks first, and there is no terminal to answer in. Add --yes to go ahead.',
    );
  }
  if (!(await confirm({ message: question, default: false }, promptContext))) {
    throw new CommandError('Cancelled. Nothing was changed.');
  }
}

export function askForPassword(email: string): Promise<string> {
  if (!process.stdin.isTTY) {
    throw new CommandError('There is no terminal to type a password in. Set SUNUP_PASSWORD.');
  }
  return password({ message: `Password for ${email}:` }, promptContext);
}
