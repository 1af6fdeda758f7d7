import { readFile, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Papa from 'papaparse';
import { CommandError } from '@/cli/CommandError';

const MAX_FILE_MEGABYTES = 20;
const BYTE_ORDER_MARK = '\uFEFF';
const REPLACEMENT_CHARACTER = '\uFFFD';
// Papa Parse's default pattern does not match a cell that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** npm runs a script in the project's root, and puts the user's directory in INIT_CWD. */
function resolveUserPath(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '', filePath);
}

/** Returns the text of a UTF-8 file of at most 20 MB. */
export async function readCsvText(filePath: string): Promise<string> {
  const absolutePath = resolveUserPath(filePath);
  const stats = await stat(absolutePath).catch(() => null);
  if (!stats?.isFile()) throw new CommandError(`There is no file at ${absolutePath}.`);
  if (stats.size > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new CommandError(
      `${filePath} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`,
    );
  }

  const text = new TextDecoder().decode(await readFile(absolutePath));
  if (text.trim() === '') throw new CommandError(`${filePath} is empty. Export it again.`);

  const invalidIndex = text.indexOf(REPLACEMENT_CHARACTER);
  if (invalidIndex !== -1) {
    const lineNumber = text.slice(0, invalidIndex).split(/\r\n?|\n/).length;
    throw new CommandError(
      `Line ${lineNumber}: The text is not UTF-8. In Excel, choose Save As, then "CSV UTF-8".`,
    );
  }
  return text;
}

/** Writes `rows` as Excel expects them, with no cell that it would evaluate. Returns the absolute path. */
export async function writeCsvFile(
  filePath: string,
  rows: string[][],
  delimiter = ',',
): Promise<string> {
  const absolutePath = resolveUserPath(filePath);
  // A French Excel splits on semicolons, so an unquoted "a;=1+1" would become a formula.
  const text = Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN, quotes: true });
  await writeFile(absolutePath, `${BYTE_ORDER_MARK}${text}\r\n`).catch(() => {
    throw new CommandError(
      `Could not write ${absolutePath}. Check that its folder exists and that the file is not open in Excel.`,
    );
  });
  return absolutePath;
}
