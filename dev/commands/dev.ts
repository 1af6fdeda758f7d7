import { program } from 'commander';

import { startEmulators } from '@/dev/runner/emulators';
import { printInstructions } from '@/dev/runner/instructions';
import { METRO_PORT, startMetro } from '@/dev/runner/metro';
import { assertPortsFree } from '@/dev/runner/prerequisites';
import { startProcess } from '@/dev/runner/processes';
import { runCommand } from '@/dev/runner/runCommand';
import { runScheduler } from '@/dev/runner/scheduler';

const { lan } = program
  .name('npm run dev --')
  .description('Starts the emulators with sample data, the scheduled jobs and Metro.')
  .option('--lan', 'serve a phone on the same network; anyone on it can reach the emulators', false)
  .parse()
  .opts<{ lan: boolean }>();

async function seedEmulators(): Promise<void> {
  const { failed } = await startProcess('npm', ['run', '--silent', 'seed']);
  if (failed) throw new Error('`npm run seed` failed.');
}

void runCommand(async () => {
  await assertPortsFree({ Metro: METRO_PORT });
  const emulators = await startEmulators({ lan, watch: true, onOutput: console.log });
  await seedEmulators();
  const metro = await startMetro({ lan });
  await printInstructions({ lan });
  await Promise.race([emulators.failure, metro.failure, runScheduler()]);
});
