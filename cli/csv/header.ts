import Papa from 'papaparse';
import { CommandError } from '@/cli/CommandError';
import { formatList, quoteText } from '@/cli/format';
import { normalizeSearchText } from '@/domain/text';
import type { Column } from './table';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 30;
// These bounds keep the search fast in a file that is one very long line.
const MAX_COLUMN_COUNT = 1000;
const MAX_HEADER_LENGTH = 100;
const UNIT_SUFFIX_PATTERN = /\((?:cad|h|decimal)\)\s*$/i;

function normalizeHeader(header: string): string {
  return normalizeSearchText(header.replace(UNIT_SUFFIX_PATTERN, '')).replaceAll(' ', '');
}

function findIndexes(headerCells: string[], headers: string[]): number[] {
  const normalizedHeaders = headers.map(normalizeHeader);
  const isMatch = (cell: string): boolean =>
    cell.length <= MAX_HEADER_LENGTH && normalizedHeaders.includes(normalizeHeader(cell));
  return headerCells
    .slice(0, MAX_COLUMN_COUNT)
    .flatMap((cell, index) => (isMatch(cell) ? [index] : []));
}

/** Returns the indexes of the cells that name `column`. Its documented header excludes synonyms. */
export function findColumnIndexes(headerCells: string[], { headers }: Column<unknown>): number[] {
  const exactIndexes = findIndexes(headerCells, [headers[0]]);
  return exactIndexes.length > 0 ? exactIndexes : findIndexes(headerCells, headers);
}

/** Returns the documented header of each required column that `cells` do not name. */
export function listMissingHeaders(cells: string[], columns: Column<unknown>[]): string[] {
  return columns
    .filter((column) => !column.schema.isOptional())
    .filter((column) => findColumnIndexes(cells, column).length === 0)
    .map(({ headers }) => headers[0]);
}

/** Returns the delimiter with which one of the first rows of `text` names every required column. */
export function findDelimiter(text: string, columns: Column<unknown>[]): string {
  const requiredHeaders = listMissingHeaders([], columns);
  let fewestMissingHeaders = requiredHeaders;

  // Papa Parse's own detection fails on a title row, and on semicolons with decimal commas.
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const cells of data) {
      const missingHeaders = listMissingHeaders(cells, columns);
      if (missingHeaders.length === 0) return delimiter;
      if (missingHeaders.length < fewestMissingHeaders.length) {
        fewestMissingHeaders = missingHeaders;
      }
    }
  }
  throw new CommandError(
    `The header row is missing ${formatList(fewestMissingHeaders.map(quoteText))}. The file needs the columns ${formatList(requiredHeaders)}.`,
  );
}
