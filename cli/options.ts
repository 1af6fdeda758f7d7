import { InvalidArgumentError, Option, type Command } from 'commander';
import { calendarDateSchema } from '@/domain/calendar';
import { employerSchema } from '@/domain/employers/employer';
import { uuidSchema } from '@/domain/text';
import { createCell, createNumberCell } from './csv/cells';
import { patternByDateOrder } from './csv/dateCell';
import type { CellSchema, Column } from './csv/table';

export const PROGRAM_NAME = 'npm run admin --';

/** Returns a commander parser that reads an argument as `schema` reads a cell. */
export function createArgumentParser<Value>(schema: CellSchema<Value>): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text.trim());
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? '');
    return result.data;
  };
}

export const parseDateArgument = createArgumentParser(
  createCell(String, calendarDateSchema, 'Enter a date as year-month-day, such as 2027-01-04.'),
);

export const parseIdArgument = createArgumentParser(
  createCell(String, uuidSchema, 'Enter the whole ID, which has 36 characters.'),
);

/** Returns `--yes`. An import that never prompts adds it hidden, so a script can always pass it. */
export function createYesOption(): Option {
  return new Option('-y, --yes', 'do not ask for confirmation');
}

export function createPeriodOption(): Option {
  return new Option('--period <date>', 'first day of the pay period (see show-settings)').argParser(
    parseDateArgument,
  );
}

export function createDateOrderOption(): Option {
  return new Option('--date-order <order>', 'how to read a date such as 03/04/2027').choices(
    Object.keys(patternByDateOrder),
  );
}

export function createEarlyAccessOption(): Option {
  return new Option(
    '--early-access <percent>',
    'share of approved gross pay available before payday',
  ).argParser(createArgumentParser(createNumberCell(employerSchema.shape.earlyAccessPct, '40')));
}

export function formatExamples(...examples: string[]): string {
  return ['\nExamples:', ...examples.map((example) => `  ${PROGRAM_NAME} ${example}`)].join('\n');
}

function formatColumns(columns: Column<unknown>[]): string {
  const lines = columns.map(
    ({ headers, schema }) => `  ${headers[0]}${schema.isOptional() ? ' (optional)' : ''}`,
  );
  return ['\nColumns, in any order, with English or French headers:', ...lines].join('\n');
}

/** Adds a command that takes a CSV file with `columns`, and `--dry-run`. */
export function addImportCommand(
  program: Command,
  name: string,
  columns: Record<string, Column<unknown>>,
): Command {
  return program
    .command(name)
    .argument('<file>', 'CSV file')
    .option('--dry-run', 'print what was read, and send nothing')
    .addHelpText('after', formatColumns(Object.values(columns)));
}
