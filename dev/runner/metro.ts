import pWaitFor from 'p-wait-for';

import { EMULATOR_HOST } from '@/dev/emulatorSettings';

import { isPortInUse } from './prerequisites';
import { rejectOnExit, startProcess, type RunningServer } from './processes';

export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://${EMULATOR_HOST}:${METRO_PORT}`;

/** Starts Metro for the dev entry point and resolves when it accepts requests. */
export async function startMetro({ lan = false } = {}): Promise<RunningServer> {
  const child = startProcess(
    'expo',
    ['start', 'dev', '--go', `--port=${METRO_PORT}`, lan ? '--lan' : '--localhost'],
    // Development needs no Expo account, and no download of the desktop debugger.
    { env: { NODE_ENV: 'development', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' } },
  );
  const failure = rejectOnExit(child, 'Metro');
  await Promise.race([pWaitFor(() => isPortInUse(METRO_PORT), { interval: 200 }), failure]);
  return { failure };
}
