import { startEmulators } from '@/dev/runner/emulators';
import { runCommand } from '@/dev/runner/runCommand';

void runCommand(async () => {
  console.log('Starting the Auth, Firestore and Functions emulators…');
  const emulators = await startEmulators({ onOutput: console.log });
  console.log('The emulators are ready and empty. Press Ctrl-C to stop them.');
  await emulators.failure;
});
