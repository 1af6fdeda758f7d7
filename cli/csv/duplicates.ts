import type { NumberedRow, Table } from './table';

type RowGroup<Row> = [NumberedRow<Row>, ...NumberedRow<Row>[]];

export function groupRows<Row>(
  rows: NumberedRow<Row>[],
  getKey: (row: Row) => string,
): RowGroup<Row>[] {
  const groups = new Map<string, RowGroup<Row>>();
  for (const row of rows) {
    const key = getKey(row.value);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

/** Keeps the first of several equal rows. Use it only where a field proves that they are one record. */
function skipRepeatedRows<Row>(table: Table<Row>): Table<Row> {
  const groups = groupRows(table.rows, (row) => JSON.stringify(row));
  const notes = groups.flatMap(([first, ...repeats]) =>
    repeats.map(
      ({ lineNumber }) => `Line ${lineNumber}: Skipped a repeat of line ${first.lineNumber}.`,
    ),
  );
  return { ...table, rows: groups.map(([first]) => first), notes: [...table.notes, ...notes] };
}

/** Fails all the rows that share a key, so that the result does not depend on their order. */
export function failDuplicateRows<Row>(
  table: Table<Row>,
  getKey: (row: Row) => string,
  describeDuplicate: (otherLineNumber: number) => string,
): Table<Row> {
  const groups = groupRows(table.rows, getKey);
  const failures = groups.flatMap((group) => {
    const [first, second] = group;
    if (!second) return [];
    return group.map((row) => ({
      lineNumber: row.lineNumber,
      message: describeDuplicate((row === first ? second : first).lineNumber),
    }));
  });
  return {
    ...table,
    rows: groups.filter((group) => group.length === 1).flat(),
    failures: [...table.failures, ...failures],
  };
}

/** Leaves one row for each value of the identifying column `header`. */
export function requireUniqueRows<Row>(
  table: Table<Row>,
  header: string,
  getKey: (row: Row) => string,
): Table<Row> {
  return failDuplicateRows(
    skipRepeatedRows(table),
    getKey,
    (otherLineNumber) =>
      `Line ${otherLineNumber} has the same ${header} and different values. Delete one row, or give each its own ${header}.`,
  );
}
