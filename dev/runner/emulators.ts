import { readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { context } from 'esbuild';

import { EMULATOR_HOST, emulatorPorts, DEV_PROJECT_ID } from '@/dev/emulatorSettings';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

import { filterEmulatorOutput } from './emulatorOutput';
import { assertEmulatorPrerequisites, assertPortsFree, isPortInUse } from './prerequisites';
import { rejectOnExit, startProcess, type RunningServer } from './processes';

const CONFIG_FILE = 'firebase.dev.json';
const LAN_CONFIG_FILE = 'firebase.lan.json';

interface EmulatorOptions {
  /** Listens on every network interface instead of loopback. */
  lan?: boolean;
  /** Rebuilds the functions when their source changes; the emulator then reloads them. */
  watch?: boolean;
  onOutput?: (line: string) => void;
}

async function buildDevFunctions(watch: boolean): Promise<void> {
  const buildContext = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await buildContext.rebuild();
  await (watch ? buildContext.watch() : buildContext.dispose());
}

// The Firebase CLI takes an emulator's host only from a config file.
function writeLanConfig(): string {
  const config = readFileSync(CONFIG_FILE, 'utf8');
  writeFileSync(LAN_CONFIG_FILE, config.replaceAll(EMULATOR_HOST, '0.0.0.0'));
  return LAN_CONFIG_FILE;
}

/** Builds the dev functions, starts empty emulators and resolves when they accept requests. */
export async function startEmulators({
  lan = false,
  watch = false,
  onOutput,
}: EmulatorOptions = {}): Promise<RunningServer> {
  await assertEmulatorPrerequisites();
  await assertPortsFree(emulatorPorts);
  console.log('Starting the Auth, Firestore and Functions emulators…');
  await buildDevFunctions(watch);

  const child = startProcess(
    'firebase',
    [
      'emulators:start',
      `--only=${Object.keys(emulatorPorts).join(',')}`,
      `--project=${DEV_PROJECT_ID}`,
      `--config=${lan ? writeLanConfig() : CONFIG_FILE}`,
    ],
    {
      // Its own process group keeps the terminal's SIGINT from the CLI, so it gets one signal.
      // After a second one, it exits without stopping Java.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      // Without a limit, the emulator starts a 130 MB process for each concurrent request.
      env: { ...process.env, FUNCTIONS_EMULATOR_PARALLEL: '4' },
    },
  );
  const ready = new Promise<void>((resolve) => {
    createInterface(child.stdout!).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      const text = filterEmulatorOutput(line);
      if (text !== null) onOutput?.(text);
    });
  });
  const failure = rejectOnExit(child, 'The Firebase CLI (see firebase-debug.log)');
  await Promise.race([ready, failure]);
  return { failure };
}

/** Starts the emulators unless they are running already. */
export async function ensureEmulators(): Promise<void> {
  if (!(await isPortInUse(emulatorPorts.auth))) await startEmulators();
}
