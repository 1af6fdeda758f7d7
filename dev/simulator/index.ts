import { Command } from 'commander';
import { runCommand } from '@/dev/runner/runCommand';
import { assertEmulatorsRunning } from '@/dev/server/assertEmulatorsRunning';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { addCardCommands } from './card';
import { addPayCommands } from './pay';
import { addSupportCommands } from './support';
import { addTransferCommands } from './transfers';

void runCommand(async () => {
  const dependencies = createDevDependencies();
  const program = new Command('npm run simulate --')
    .description('Acts as the employer, the providers and support on the running emulators.')
    .hook('preAction', assertEmulatorsRunning);

  addPayCommands(program, dependencies);
  addCardCommands(program, dependencies);
  addTransferCommands(program, dependencies);
  addSupportCommands(program, dependencies);
  try {
    await program.parseAsync();
  } finally {
    // The SDK does not await the rollback of a refused transaction. Exiting first would leave its locks held.
    await dependencies.database.firestore.terminate();
  }
});
