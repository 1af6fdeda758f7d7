import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { contactCell } from '@/cli/csv/cells';
import { readCsvText } from '@/cli/csv/csvFile';
import { parseWorkers, workerColumns } from '@/cli/files/workers';
import { formatCount } from '@/cli/format';
import { importTable, type ImportOptions } from '@/cli/importTable';
import {
  addImportCommand,
  createArgumentParser,
  createYesOption,
  formatExamples,
} from '@/cli/options';
import { printLine, printTable } from '@/cli/terminal';

async function inviteWorkers(
  client: StaffClient,
  filePath: string,
  options: ImportOptions,
): Promise<void> {
  await importTable(parseWorkers(await readCsvText(filePath)), options, {
    previewColumns: {
      Name: (row) => row.displayName,
      Contact: (row) => row.contact,
      Language: (row) => row.language,
    },
    summarizeRows: (rows) => formatCount(rows.length, 'worker'),
    sendBatch: (workers) => client.call('inviteWorkers', { workers }),
    printResults: (rows) => {
      printTable(rows, {
        Name: ({ value }) => value.displayName,
        Contact: ({ value }) => value.contact,
        'Invitation code': ({ result }) => result.invitationCode ?? 'none: reactivated',
        'Member ID': ({ result }) => result.memberId,
      });
      printLine(`Invited ${formatCount(rows.length, 'worker')}.`);
    },
  });
}

async function offboardWorker(client: StaffClient, contact: string): Promise<void> {
  const { displayName } = await client.call('offboardMember', { contact });
  printLine(`Offboarded ${displayName}. Wages that they have earned are still paid on payday.`);
}

export function addWorkerCommands(program: Command, client: StaffClient): void {
  addImportCommand(program, 'invite-workers', workerColumns)
    .summary('send invitations and order cards')
    .description(
      'Sends each worker an invitation and orders their card. Inviting someone again replaces their code and keeps their card, or reactivates them if you offboarded them.',
    )
    .addOption(createYesOption().hideHelp())
    .addHelpText('after', 'It needs either Name, or First name and Last name.')
    .addHelpText('after', formatExamples('invite-workers workers.csv'))
    .action((filePath: string, options: ImportOptions) => inviteWorkers(client, filePath, options));

  program
    .command('offboard')
    .summary('stop advances for a worker who has left')
    .description(
      'Stops a worker’s advances, without asking. They keep their wallet and card. invite-workers undoes it.',
    )
    .argument('<contact>', 'email address or mobile number', createArgumentParser(contactCell))
    .addOption(createYesOption().hideHelp())
    .addHelpText('after', formatExamples('offboard maya@example.com', 'offboard 514-555-0177'))
    .action((contact: string) => offboardWorker(client, contact));
}
