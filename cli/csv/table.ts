import type { z } from 'zod/v3';

/** Parses the text of a cell. The message of its issue tells the administrator what to enter. */
export type CellSchema<Value> = z.ZodType<Value, z.ZodTypeDef, string | undefined>;

export interface Column<Value> {
  /** The documented header, then its synonyms. Case, accents and punctuation are ignored. */
  headers: [string, ...string[]];
  /** If it accepts `undefined`, a file may omit the column. An empty cell is `''`. */
  schema: CellSchema<Value>;
  /** Whether a file may have several of the `headers`, of which each row fills one. */
  allowsMultipleHeaders?: boolean;
}

export type Columns<Row> = { [Field in keyof Row]-?: Column<Row[Field]> };

export interface NumberedRow<Row> {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  value: Row;
}

export interface LineMessage {
  lineNumber: number;
  message: string;
}

/** What was read from a file. */
export interface Table<Row> {
  rows: NumberedRow<Row>[];
  /** One entry for each row that must not be sent. */
  failures: LineMessage[];
  /** Information for the administrator that does not fail the command. */
  notes: string[];
}

export function mapTable<Row, Result>(
  table: Table<Row>,
  mapRow: (row: Row) => Result,
): Table<Result> {
  return { ...table, rows: table.rows.map((row) => ({ ...row, value: mapRow(row.value) })) };
}
