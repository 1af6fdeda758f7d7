import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { readCsvText } from '@/cli/csv/csvFile';
import { atmColumns, parseAtms } from '@/cli/files/atms';
import { offerColumns, parseOffers } from '@/cli/files/offers';
import { formatBoolean, formatCount } from '@/cli/format';
import { importTable, type ImportOptions } from '@/cli/importTable';
import { addImportCommand, createYesOption, formatExamples } from '@/cli/options';
import { printLine } from '@/cli/terminal';

async function importOffers(
  client: StaffClient,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  await importTable(parseOffers(await readCsvText(filePath)), options, {
    previewColumns: {
      'Offer ID': (row) => row.externalId,
      Brand: (row) => row.brand,
      Category: ({ category, icon }) => (icon ? `${category} (${icon})` : category),
      Rate: (row) => `${row.ratePct}%`,
      'Merchant IDs': (row) => row.merchantIds.join('\n'),
      'Settlement days': (row) => String(row.settlementWindowDays),
      Active: (row) => formatBoolean(row.active),
    },
    summarizeRows: (rows) => formatCount(rows.length, 'offer'),
    sendBatch: (offers) => client.call('saveOffers', { offers }),
    conflictMessage:
      'One of these merchant IDs belongs to another offer. Remove it from that offer first.',
    printResults: (rows) => printLine(`Saved ${formatCount(rows.length, 'offer')}.`),
  });
}

async function importAtms(
  client: StaffClient,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  await importTable(parseAtms(await readCsvText(filePath)), options, {
    previewColumns: {
      'ATM ID': (row) => row.externalId,
      Name: (row) => row.name,
      Address: (row) => `${row.address}, ${row.city}, ${row.province}`,
      Position: (row) => `${row.lat}, ${row.lng}`,
      Active: (row) => formatBoolean(row.active),
    },
    summarizeRows: (rows) => formatCount(rows.length, 'ATM'),
    sendBatch: (atms) => client.call('importAtms', { atms }),
    printResults: (rows) => printLine(`Saved ${formatCount(rows.length, 'ATM')}.`),
  });
}

export function addCatalogueCommands(program: Command, client: StaffClient): void {
  addImportCommand(program, 'import-offers', offerColumns)
    .summary('add, change or end cash back offers')
    .description('Saves each offer under its ID. An offer that is not in the file stays as it is.')
    .addOption(createYesOption().hideHelp())
    .addHelpText('after', formatExamples('import-offers offers.csv'))
    .action((filePath: string, options: ImportOptions) => importOffers(client, filePath, options));

  addImportCommand(program, 'import-atms', atmColumns)
    .summary('add, change or remove in-network ATMs')
    .description(
      'Saves each ATM under its ID, or removes it if Active is no. An ATM that is not in the file stays as it is.',
    )
    .addOption(createYesOption().hideHelp())
    .addHelpText('after', formatExamples('import-atms atms.csv'))
    .action((filePath: string, options: ImportOptions) => importAtms(client, filePath, options));
}
