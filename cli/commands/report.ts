import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { writeCsvFile } from '@/cli/csv/csvFile';
import { formatCount, formatTotal } from '@/cli/format';
import { createPeriodOption, formatExamples } from '@/cli/options';
import { formatCells, printLine, type TableColumns } from '@/cli/terminal';
import type { CalendarDate } from '@/domain/calendar';
import { formatContact } from '@/domain/contact';
import type { PayrollReportRow } from '@/domain/pay/api';

interface ReportOptions {
  period?: CalendarDate;
  output?: string;
  french?: boolean;
}

const englishDialect = { delimiter: ',', decimalSeparator: '.' };
const frenchDialect = { delimiter: ';', decimalSeparator: ',' };

function getReportColumns(decimalSeparator: string): TableColumns<PayrollReportRow> {
  const formatDecimal = (cents: number | null): string =>
    cents === null ? '' : (cents / 100).toFixed(2).replace('.', decimalSeparator);

  // Name stays first: an Excel that expects the other delimiter honours only the quotes that start a line.
  return {
    Name: (row) => row.displayName,
    Contact: (row) => formatContact(row.contact),
    Status: (row) => row.status,
    'Gross pay': (row) => formatDecimal(row.grossCents),
    'Net pay': (row) => formatDecimal(row.netPayCents),
    Advances: (row) => formatDecimal(row.advancedCents),
    'Carried in': (row) => formatDecimal(row.carriedInCents),
    'To pay': (row) => formatDecimal(row.dueCents),
    Paid: (row) => formatDecimal(row.creditedCents),
    'Carried over': (row) => formatDecimal(row.carryoverCents),
    Unrecovered: (row) => formatDecimal(row.unrecoveredCents),
    'Member ID': (row) => row.memberId,
  };
}

async function exportReport(client: StaffClient, options: ReportOptions): Promise<void> {
  const payPeriodStart = options.period ?? (await client.call('getEmployer', {})).openPeriodStart;
  const { period, members } = await client.call('getPayrollReport', { payPeriodStart });
  const { delimiter, decimalSeparator } = options.french ? frenchDialect : englishDialect;
  const outputPath = await writeCsvFile(
    options.output ?? `payroll-${payPeriodStart}.csv`,
    formatCells(members, getReportColumns(decimalSeparator)),
    delimiter,
  );

  printLine(
    `Pay period ${period.startDate} to ${period.endDate}: ${formatCount(members.length, 'worker')}.`,
  );
  printLine(`Gross pay: ${formatTotal(members, (row) => row.grossCents)}`);
  printLine(`Advances: ${formatTotal(members, (row) => row.advancedCents)}`);
  printLine(`To pay: ${formatTotal(members, (row) => row.dueCents)}`);
  printLine(`Paid: ${formatTotal(members, (row) => row.creditedCents)}`);
  printLine(`Saved the report as ${outputPath}`);
}

export function addReportCommands(program: Command, client: StaffClient): void {
  program
    .command('export-report')
    .summary('save the payroll report as CSV')
    .description('Saves each worker’s totals for a pay period, by default the open one.')
    .addOption(createPeriodOption())
    .option('-o, --output <file>', 'file to write (default: payroll-<period>.csv)')
    .option('--french', 'use semicolons and decimal commas, for Excel in French')
    .addHelpText(
      'after',
      formatExamples('export-report', 'export-report --period 2026-12-28 --output report.csv'),
    )
    .action((options: ReportOptions) => exportReport(client, options));
}
