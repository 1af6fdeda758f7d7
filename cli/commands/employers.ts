import { Argument, Option, type Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { createNumberCell, createTextCell } from '@/cli/csv/cells';
import {
  createArgumentParser,
  createEarlyAccessOption,
  formatExamples,
  parseDateArgument,
  parseIdArgument,
} from '@/cli/options';
import { printLine } from '@/cli/terminal';
import type { CalendarDate } from '@/domain/calendar';
import { employerSchema, type Employer } from '@/domain/employers/employer';
import { nameSchema } from '@/domain/text';

interface EmployerOptions {
  timeZone: string;
  frequency: Employer['payFrequency'];
  firstPeriod: CalendarDate;
  paydayOffset: number;
  earlyAccess: number;
}

async function createEmployer(
  client: StaffClient,
  name: string,
  options: EmployerOptions,
): Promise<void> {
  const { employerId, nextPayday } = await client.call('createEmployer', {
    name,
    timeZone: options.timeZone,
    payFrequency: options.frequency,
    openPeriodStart: options.firstPeriod,
    paydayOffsetDays: options.paydayOffset,
    earlyAccessPct: options.earlyAccess,
  });
  printLine(`Created ${name}, whose first payday is ${nextPayday}.`);
  printLine(`Employer ID: ${employerId}`);
}

async function setAgreement(
  client: StaffClient,
  employerId: string,
  status: string,
): Promise<void> {
  await client.call('setAgreementStatus', { employerId, agreementActive: status === 'active' });
  printLine(`Agreement: ${status}`);
}

export function addEmployerCommands(program: Command, client: StaffClient): void {
  const { payFrequency, paydayOffsetDays } = employerSchema.shape;

  program
    .command('create-employer')
    .description('create an employer with an active agreement')
    .argument('<name>', 'name that workers see', createArgumentParser(createTextCell(nameSchema)))
    .requiredOption('--time-zone <zone>', 'time zone of its pay periods, such as America/Toronto')
    .addOption(
      new Option('--frequency <frequency>', 'how often it pays')
        .choices(payFrequency.options)
        .makeOptionMandatory(),
    )
    .requiredOption('--first-period <date>', 'first day of its first pay period', parseDateArgument)
    .requiredOption(
      '--payday-offset <days>',
      'days from the end of a period to its payday',
      createArgumentParser(createNumberCell(paydayOffsetDays, '5')),
    )
    .addOption(createEarlyAccessOption().makeOptionMandatory())
    .addHelpText(
      'after',
      formatExamples(
        'create-employer "Harbour & Pine" --time-zone America/Toronto --frequency biweekly --first-period 2026-12-28 --payday-offset 5 --early-access 50',
      ),
    )
    .action((name: string, options: EmployerOptions) => createEmployer(client, name, options));

  program
    .command('set-agreement')
    .summary('end or restore an employer’s agreement')
    .description(
      'An ended agreement stops sign-ups, advances and deposits. Earned wages are still paid.',
    )
    .argument('<employer-id>', 'ID that create-employer or reconcile printed', parseIdArgument)
    .addArgument(new Argument('<status>', 'new status').choices(['active', 'ended']))
    .addHelpText('after', formatExamples('set-agreement <employer-id> ended'))
    .action((employerId: string, status: string) => setAgreement(client, employerId, status));
}
