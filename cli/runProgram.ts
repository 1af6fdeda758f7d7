import { Command, Help, type Option } from 'commander';
import { RefusalError } from '@/domain/errors';
import type { StaffClient } from './client';
import { addCatalogueCommands } from './commands/catalogue';
import { addDepositCommands } from './commands/deposits';
import { addDisputeCommands } from './commands/disputes';
import { addEmployerCommands } from './commands/employers';
import { addPaydayCommands } from './commands/payday';
import { addReconcileCommands } from './commands/reconcile';
import { addReportCommands } from './commands/report';
import { addRoleCommands } from './commands/roles';
import { addSettingsCommands } from './commands/settings';
import { addShiftCommands } from './commands/shifts';
import { addSupportCommands } from './commands/support';
import { addWorkerCommands } from './commands/workers';
import { describeRefusal } from './errorMessages';
import { formatExamples, PROGRAM_NAME } from './options';
import { printDiagnostic } from './terminal';

const ENVIRONMENT_HELP = `
Environment variables:
  FIREBASE_API_KEY, FIREBASE_PROJECT_ID  the Sunup deployment
  SUNUP_EMAIL                            your staff account
  SUNUP_PASSWORD                         its password; asked for if not set`;

function describeOption(option: Option): string {
  const description = new Help().optionDescription(option);
  return option.mandatory ? `required: ${description}` : description;
}

function createProgram(client: StaffClient): Command {
  const program = new Command(PROGRAM_NAME)
    .description('Runs payroll, support and operations on Sunup.')
    .configureHelp({
      subcommandTerm: (command) => command.name(),
      optionDescription: describeOption,
    })
    .showHelpAfterError('Add --help for the options and examples.')
    .addHelpText('after', ENVIRONMENT_HELP)
    .addHelpText(
      'after',
      formatExamples(
        'import-shifts timesheet.csv',
        'send-deposits tips.csv --dry-run',
        'settle --period 2026-12-28',
        'settle --help',
      ),
    );

  program.commandsGroup('Payroll administrator:');
  addWorkerCommands(program, client);
  addShiftCommands(program, client);
  addDepositCommands(program, client);
  addPaydayCommands(program, client);
  addReportCommands(program, client);
  addSettingsCommands(program, client);

  program.commandsGroup('Support:');
  addSupportCommands(program, client);
  addDisputeCommands(program, client);

  program.commandsGroup('Operator:');
  addEmployerCommands(program, client);
  addRoleCommands(program, client);
  addCatalogueCommands(program, client);
  addReconcileCommands(program, client);
  return program;
}

/** Runs one command and returns its exit code. A failure is printed as one message. */
export function runProgram(client: StaffClient, cliArguments: string[]): Promise<number> {
  return createProgram(client)
    .parseAsync(cliArguments, { from: 'user' })
    .then(() => 0)
    .catch((error: Error) => {
      printDiagnostic(error instanceof RefusalError ? describeRefusal(error) : error.message);
      return 1;
    });
}
