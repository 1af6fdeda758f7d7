import { createHash } from 'node:crypto';
import { CommandError } from '@/cli/CommandError';
import { failDuplicateRows, groupRows } from '@/cli/csv/duplicates';
import type { Table } from '@/cli/csv/table';

/**
 * Returns the ID of a row in a file with no ID column. `parts` must exclude the row's position and
 * amount, or a re-sorted or corrected file would be paid again. Changing this function has the same effect.
 */
export function deriveExternalId(...parts: string[]): string {
  return `csv-${createHash('sha256').update(JSON.stringify(parts)).digest('hex')}`;
}

interface SharedIdPolicy<Row> {
  /** Whether the administrator has stated that rows with one derived ID are parts of one total. */
  shouldCombine: boolean | undefined;
  combineRows(first: Row, second: Row): Row;
  describeDuplicate(otherLineNumber: number): string;
}

/** Leaves one row for each derived ID. The file cannot show whether two such rows are a duplicate or two parts. */
export function resolveSharedIds<Row extends { externalId: string }>(
  table: Table<Row>,
  { shouldCombine, combineRows, describeDuplicate }: SharedIdPolicy<Row>,
): Table<Row> {
  if (!shouldCombine) return failDuplicateRows(table, (row) => row.externalId, describeDuplicate);

  const [failure] = table.failures;
  if (failure) {
    throw new CommandError(
      `Line ${failure.lineNumber}: ${failure.message} Nothing was sent, because --combine needs every row to get the totals right.`,
    );
  }
  const rows = groupRows(table.rows, (row) => row.externalId).map((group) => ({
    lineNumber: group[0].lineNumber,
    value: group.map(({ value }) => value).reduce(combineRows),
  }));
  return { ...table, rows };
}
