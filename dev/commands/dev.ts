import { program } from 'commander';
import qrcode from 'qrcode-terminal';

import { startEmulators } from '@/dev/runner/emulators';
import { getExpoGoUrl, METRO_PORT, PREVIEW_URL, startMetro } from '@/dev/runner/metro';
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

function printInstructions(expoGoUrl: string): void {
  console.log('\nSunup is running. Press Ctrl-C to stop it.');
  console.log(`  Browser preview  ${PREVIEW_URL}`);
  if (lan) {
    console.log(`  Phone            Install Expo Go and scan this code, or open ${expoGoUrl}`);
    qrcode.generate(expoGoUrl, { small: true });
  } else {
    console.log(`  iOS simulator    Open ${expoGoUrl} in Expo Go`);
    console.log('  Phone            Run `npm run dev -- --lan` and scan the code with Expo Go');
  }
}

void runCommand(async () => {
  await assertPortsFree({ Metro: METRO_PORT });
  const emulators = await startEmulators({ lan, watch: true, onOutput: console.log });
  await seedEmulators();
  const metro = await startMetro({ lan });
  printInstructions(await getExpoGoUrl());
  await Promise.race([emulators.failure, metro.failure, runScheduler()]);
});
