import { Command } from 'commander';
import { RefusalError } from '@/domain/errors';
import { createStaffClient, type Connect, type StaffClient } from './client';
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

function createProgram(client: StaffClient): Command {
  const program = new Command(PROGRAM_NAME)
    .description('Runs payroll, support and operations on Sunup.')
    .configureHelp({ subcommandTerm: (command) => command.name() })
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

/** Runs the command in `process.argv`. A failure is printed as one message, with exit code 1. */
export async function runProgram(connect: Connect): Promise<void> {
  await createProgram(createStaffClient(connect))
    .parseAsync()
    .catch((error: Error) => {
      printDiagnostic(error instanceof RefusalError ? describeRefusal(error) : error.message);
      process.exitCode = 1;
    });
}
