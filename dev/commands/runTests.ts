import { startEmulators } from '@/dev/runner/emulators';
import { startProcess } from '@/dev/runner/processes';
import { runCommand } from '@/dev/runner/runCommand';

void runCommand(async () => {
  await startEmulators();
  const { failed } = await startProcess('jest', process.argv.slice(2), { stdio: 'inherit' });
  return failed ? 1 : 0;
});
