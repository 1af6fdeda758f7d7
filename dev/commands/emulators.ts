import { startEmulators } from '@/dev/runner/emulators';
import { runCommand } from '@/dev/runner/runCommand';

void runCommand(async () => {
  const emulators = await startEmulators({ onOutput: console.log });
  console.log('The emulators are ready and empty. Press Ctrl-C to stop them.');
  await emulators.failure;
});
