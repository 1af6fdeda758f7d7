import pWaitFor from 'p-wait-for';

import { EMULATOR_HOST } from '@/dev/emulatorSettings';

import { rejectOnExit, startProcess, type RunningServer } from './processes';

export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://${EMULATOR_HOST}:${METRO_PORT}`;

/** An open port is not enough: Expo opens it briefly beforehand, to check that it is free. */
async function isMetroResponding(): Promise<boolean> {
  try {
    const response = await fetch(`${PREVIEW_URL}/status`, { signal: AbortSignal.timeout(2_000) });
    return response.ok;
  } catch {
    return false;
  }
}

/** Starts Metro for the dev entry point and resolves when it accepts requests. */
export async function startMetro({ lan = false } = {}): Promise<RunningServer> {
  const child = startProcess(
    'expo',
    ['start', 'dev', '--go', `--port=${METRO_PORT}`, lan ? '--lan' : '--localhost'],
    // Development needs no Expo account, and no download of the desktop debugger.
    { env: { NODE_ENV: 'development', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' } },
  );
  const failure = rejectOnExit(child, 'Metro');
  await Promise.race([pWaitFor(isMetroResponding, { interval: 200 }), failure]);
  return { failure };
}
