import { CommandError } from '@/cli/CommandError';
import { formatList, quoteText } from '@/cli/format';
import { normalizeSearchText } from '@/domain/text';
import { findColumnIndexes, findDelimiter, listMissingHeaders } from './header';
import { parseRecords, type CsvRecord } from './records';
import type { Column, Columns, Table } from './table';

const TOTAL_LABEL_PATTERN = /^(?:grand |sub ?|sous )?(?:totals?|totaux)(?: general)?$/;

interface LocatedColumn extends Column<unknown> {
  field: string;
  /** Empty if the file omits the column. Several only with `allowsMultipleHeaders`. */
  indexes: number[];
}

interface Header {
  cells: string[];
  columns: LocatedColumn[];
}

interface ParsedRecord {
  fields: Record<string, unknown>;
  errorMessages: string[];
}

function formatHeaders(headerCells: string[], indexes: number[]): string {
  return formatList(indexes.map((index) => quoteText(headerCells[index] ?? '')));
}

function locateColumn(
  headerCells: string[],
  field: string,
  column: Column<unknown>,
): LocatedColumn {
  const indexes = findColumnIndexes(headerCells, column);
  if (indexes.length > 1 && !column.allowsMultipleHeaders) {
    throw new CommandError(
      `Only one of the columns ${formatHeaders(headerCells, indexes)} can be read. Give only that one the header "${column.headers[0]}".`,
    );
  }
  return { ...column, field, indexes };
}

function readCell(record: CsvRecord, column: LocatedColumn, header: Header): string | undefined {
  if (column.indexes.length === 0) return undefined;

  const [text = '', otherText] = new Set(
    column.indexes.map((index) => record.cells[index]).filter(Boolean),
  );
  if (otherText !== undefined) {
    throw new CommandError(
      `Line ${record.lineNumber}: The columns ${formatHeaders(header.cells, column.indexes)} have different values. Give the one to use the header "${column.headers[0]}".`,
    );
  }
  return text;
}

/** A longer row has a value that a delimiter split, and a shorter one may be truncated. */
function isAligned({ cells }: CsvRecord, header: Header): boolean {
  return (
    cells.length <= header.cells.length &&
    header.columns.every(({ indexes }) => indexes.every((index) => index < cells.length))
  );
}

function parseRecord(record: CsvRecord, header: Header): ParsedRecord {
  if (!isAligned(record, header)) {
    const errorMessage = `The header has ${header.cells.length} cells and this row has ${record.cells.length}. Give it one for each column, with quotation marks around a value that contains a comma.`;
    return { fields: {}, errorMessages: [errorMessage] };
  }

  const parsed: ParsedRecord = { fields: {}, errorMessages: [] };
  for (const column of header.columns) {
    const text = readCell(record, column, header);
    const { success, data, error } = column.schema.safeParse(text);
    if (success) {
      parsed.fields[column.field] = data;
    } else {
      const content = text ? quoteText(text) : 'empty';
      parsed.errorMessages.push(`${column.headers[0]} is ${content}. ${error.issues[0]?.message}`);
    }
  }
  return parsed;
}

function hasTotalLabel({ cells }: CsvRecord): boolean {
  return TOTAL_LABEL_PATTERN.test(normalizeSearchText(cells.find(Boolean) ?? ''));
}

function describeUnusedColumns({ cells, columns }: Header): string[] {
  const usedIndexes = new Set(columns.flatMap(({ indexes }) => indexes));
  const names = cells.filter((cell, index) => cell !== '' && !usedIndexes.has(index));
  return names.length > 0 ? [`Columns not used: ${names.map(quoteText).join(', ')}.`] : [];
}

/** Parses the rows below the header. Throws a `CommandError` if the file as a whole is unusable. */
export function parseCsv<Row>(csvText: string, columns: Columns<Row>): Table<Row> {
  const text = csvText.replace(/\r\n?/g, '\n');
  const columnList = Object.values<Column<unknown>>(columns);
  const records = parseRecords(text, findDelimiter(text, columnList));
  const [headerRecord, ...dataRecords] = records.slice(
    records.findIndex(({ cells }) => listMissingHeaders(cells, columnList).length === 0),
  );
  if (!headerRecord || dataRecords.length === 0) {
    throw new CommandError('The file has no rows below its header.');
  }

  const header: Header = {
    cells: headerRecord.cells,
    columns: Object.entries<Column<unknown>>(columns).map(([field, column]) =>
      locateColumn(headerRecord.cells, field, column),
    ),
  };

  const table: Table<Row> = { rows: [], failures: [], notes: describeUnusedColumns(header) };
  for (const record of dataRecords) {
    const { lineNumber } = record;
    const { fields, errorMessages } = parseRecord(record, header);
    if (errorMessages.length === 0) {
      table.rows.push({ lineNumber, value: fields as Row });
    } else if (hasTotalLabel(record)) {
      table.notes.push(`Line ${lineNumber}: Skipped a row of totals.`);
    } else {
      table.failures.push({ lineNumber, message: errorMessages.join(' ') });
    }
  }
  return table;
}
