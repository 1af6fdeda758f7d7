import { constants } from 'node:os';

import { emulatorEnvironment } from '@/dev/emulatorSettings';

import { stopProcesses } from './processes';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Resolves with the shell's exit code for the first stop signal, and ignores later ones. */
function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/**
 * Runs `main` against the emulators until it returns an exit code, throws or is interrupted, then
 * stops every child process and exits. An error is printed as its message alone.
 */
export async function runCommand(main: () => Promise<number | void>): Promise<never> {
  Object.assign(process.env, emulatorEnvironment);
  const exitCode = await Promise.race([waitForStopSignal(), main()]).catch((error: Error) => {
    console.error(error.message);
    return 1;
  });
  await stopProcesses();
  process.exit(exitCode ?? 0);
}
