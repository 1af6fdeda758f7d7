import { DEV_PROJECT_ID } from '@/dev/emulatorSettings';
import { assertQueriesIndexed } from '@/dev/indexes/assertQueriesIndexed';
import { startEmulators } from '@/dev/runner/emulators';
import { startProcess } from '@/dev/runner/processes';
import { runCommand } from '@/dev/runner/runCommand';

void runCommand(async () => {
  await startEmulators();
  const { failed } = await startProcess('jest', process.argv.slice(2), { stdio: 'inherit' });
  // `createTestServer` checks the queries of its own projects.
  await assertQueriesIndexed(DEV_PROJECT_ID);
  return failed ? 1 : 0;
});
