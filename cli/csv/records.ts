import Papa from 'papaparse';
import { CommandError } from '@/cli/CommandError';

export interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

/** A wrapped cell has line breaks, French text has no-break spaces, and macOS decomposes accents. */
function normalizeCell(cell: string): string {
  return cell.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Splits `text`, whose lines end in LF, into records. Records with only empty cells are omitted. */
export function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let lineNumber = 1;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      // After an unbalanced quote, the boundaries of all later rows are unknown.
      if (errors.length > 0) {
        throw new CommandError(
          `Line ${lineNumber}: A quotation mark (") is not closed. Remove it, or save the file again from your spreadsheet.`,
        );
      }
      const cells = data.map(normalizeCell);
      if (cells.some((cell) => cell !== '')) records.push({ lineNumber, cells });
      lineNumber += data.join('').split('\n').length;
    },
  });
  return records;
}
