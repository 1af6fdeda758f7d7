import type { Page } from 'playwright-core';

import { EMULATOR_HOST, emulatorPorts } from '@/dev/emulatorSettings';
import type { CallableName } from '@/domain/api';
import type { ErrorCode } from '@/domain/errors';

/** Ends a simulated network condition. */
type Restore = () => Promise<void>;

function getCallablePattern(name: CallableName): string {
  return `http://${EMULATOR_HOST}:${emulatorPorts.functions}/**/${name}`;
}

async function interceptRequests(
  page: Page,
  urlPattern: string,
  handler: Parameters<Page['route']>[1],
): Promise<Restore> {
  await page.route(urlPattern, handler);
  return () => page.unroute(urlPattern, handler);
}

async function delayRequests(page: Page, urlPattern: string): Promise<Restore> {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(urlPattern, async (route) => {
    await released;
    await route.fallback();
  });
  return async () => release();
}

/**
 * Makes `navigator.onLine` follow `disconnectNetwork` and not this computer's interfaces. Chromium's
 * own offline emulation reports a reloaded page as online.
 */
export async function emulateOnlineStatus(page: Page): Promise<void> {
  await page.addInitScript(
    "Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.networkStatus !== 'offline' })",
  );
}

function setNetworkStatus(page: Page, networkStatus: 'online' | 'offline'): Promise<void> {
  return page.evaluate(`
    sessionStorage.networkStatus = '${networkStatus}';
    window.dispatchEvent(new Event('${networkStatus}'));
    navigator.connection.dispatchEvent(new Event('change'));
  `);
}

/** Takes the page offline. It can still reload, as an installed app can start without a network. */
export async function disconnectNetwork(page: Page): Promise<Restore> {
  const emulatorPattern = `http://${EMULATOR_HOST}:{${Object.values(emulatorPorts).join(',')}}/**`;
  const stopAborting = await interceptRequests(page, emulatorPattern, (route) =>
    route.abort('internetdisconnected'),
  );
  // Ends the requests that are already open, such as Firestore's stream.
  await page.evaluate('window.stop()');
  await setNetworkStatus(page, 'offline');
  return async () => {
    await stopAborting();
    await setNetworkStatus(page, 'online');
  };
}

/** Keeps calls to `name` pending until restored; they then reach the server. */
export function delayCallable(page: Page, name: CallableName): Promise<Restore> {
  return delayRequests(page, getCallablePattern(name));
}

/** Keeps new Firestore reads and writes pending until restored, for a loading state. */
export function delayFirestore(page: Page): Promise<Restore> {
  return delayRequests(page, `http://${EMULATOR_HOST}:${emulatorPorts.firestore}/**`);
}

/** Answers calls to `name` with a refusal that has `details`, without reaching the server. */
export function failCallable(
  page: Page,
  name: CallableName,
  details: { errorCode: ErrorCode; [field: string]: unknown },
): Promise<Restore> {
  const error = { status: 'FAILED_PRECONDITION', message: details.errorCode, details };
  return interceptRequests(page, getCallablePattern(name), (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
}

/** Lets calls to `name` reach the server and drops each response, for an unknown outcome. */
export function dropCallableResponse(page: Page, name: CallableName): Promise<Restore> {
  return interceptRequests(page, getCallablePattern(name), async (route) => {
    await route.fetch();
    await route.abort();
  });
}
