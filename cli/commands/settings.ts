import type { Command } from 'commander';
import type { StaffClient } from '@/cli/client';
import { CommandError } from '@/cli/CommandError';
import { booleanCell } from '@/cli/csv/cells';
import { formatBoolean } from '@/cli/format';
import { createArgumentParser, createEarlyAccessOption, formatExamples } from '@/cli/options';
import { printLine } from '@/cli/terminal';
import type { ResponseOf } from '@/domain/api';

interface SettingsOptions {
  earlyAccess?: number;
  autoPay?: boolean;
  requireNetPay?: boolean;
}

const parseBooleanArgument = createArgumentParser(booleanCell);

function printSettings(employer: ResponseOf<'getEmployer'>): void {
  printLine(`${employer.name} (${employer.id})`);
  printLine(`Agreement: ${employer.agreementActive ? 'active' : 'ended'}`);
  printLine(`Pay schedule: ${employer.payFrequency}, ${employer.timeZone}`);
  printLine(`Open period: ${employer.openPeriodStart} to ${employer.openPeriodEnd}`);
  printLine(`Next payday: ${employer.nextPayday}`);
  printLine(`Early access: ${employer.earlyAccessPct}% of approved gross pay`);
  printLine(`Pay after every shift: ${formatBoolean(employer.autoPayEnabled)}`);
  printLine(`Net pay required: ${formatBoolean(employer.requiresNetPay)}`);
}

async function changeSettings(client: StaffClient, options: SettingsOptions): Promise<void> {
  if (Object.keys(options).length === 0) {
    throw new CommandError(
      'Name a setting to change: --early-access, --auto-pay or --require-net-pay.',
    );
  }
  const employer = await client.call('updateEmployerSettings', {
    earlyAccessPct: options.earlyAccess,
    autoPayEnabled: options.autoPay,
    requiresNetPay: options.requireNetPay,
  });
  printSettings(employer);
}

export function addSettingsCommands(program: Command, client: StaffClient): void {
  program
    .command('show-settings')
    .description('print the settings and the open pay period')
    .addHelpText('after', formatExamples('show-settings'))
    .action(async () => printSettings(await client.call('getEmployer', {})));

  program
    .command('change-settings')
    .description('change early access, auto-pay or the net pay rule')
    .addOption(createEarlyAccessOption())
    .option(
      '--auto-pay <yes|no>',
      'let workers choose to be paid after every shift',
      parseBooleanArgument,
    )
    .option(
      '--require-net-pay <yes|no>',
      'hold payday until every worker has net pay',
      parseBooleanArgument,
    )
    .addHelpText('after', formatExamples('change-settings --early-access 40 --auto-pay yes'))
    .action((options: SettingsOptions) => changeSettings(client, options));
}
