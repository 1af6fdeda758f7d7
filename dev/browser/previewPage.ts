import type { Browser, Page } from 'playwright-core';

import type { FakeDeviceSettings } from '@/dev/device/fakeDevice';
import { METRO_PORT, PREVIEW_URL } from '@/dev/runner/metro';
import { localeByLanguage, type Language } from '@/domain/language';

import { emulateOnlineStatus } from './network';
import { removeAbandonedListeners } from './abandonedListeners';

const screens = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 54, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface PreviewOptions {
  appearance?: 'dark' | 'light';
  language?: Language;
  screenSize?: keyof typeof screens;
  /** Emulates a phone's 200% text size. */
  hasLargeText?: boolean;
}

/**
 * Returns a blank page that emulates a phone in Toronto, with storage of its own. Load a route with
 * `page.goto('/path')`.
 */
export async function createPreviewPage(
  browser: Browser,
  {
    appearance = 'dark',
    language = 'en',
    screenSize = 'regular',
    hasLargeText = false,
  }: PreviewOptions = {},
): Promise<Page> {
  const { viewport, insets } = screens[screenSize];
  const preferences = JSON.stringify({ state: { appearance, language }, version: 1 });
  const page = await browser.newPage({
    baseURL: PREVIEW_URL,
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: appearance,
    locale: localeByLanguage[language],
    timezoneId: 'America/Toronto',
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: 'sunup.preferences', value: preferences }] },
      ],
    },
  });

  const devtoolsSession = await page.context().newCDPSession(page);
  await devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (hasLargeText)
    await devtoolsSession.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await emulateOnlineStatus(page);
  await configureFakeDevice(page, {});
  // Metro's sockets stay unconnected, so that saving a source file does not reload the page.
  await page.routeWebSocket(
    ({ port }) => port === String(METRO_PORT),
    () => {},
  );
  removeAbandonedListeners(page);
  return page;
}

/** Sets up the fake camera, location and other device parts, from the next page load on. */
export async function configureFakeDevice(page: Page, settings: FakeDeviceSettings): Promise<void> {
  await page.addInitScript(`globalThis.fakeDeviceSettings = ${JSON.stringify(settings)}`);
}

/** Returns the app's warnings, errors and uncaught exceptions, without Chromium's network log. */
export async function listConsoleProblems(page: Page): Promise<string[]> {
  const messages = await page.consoleMessages({ filter: 'all' });
  const exceptions = await page.pageErrors({ filter: 'all' });
  return messages
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !text.startsWith('Failed to load resource'))
    .concat(exceptions.map(String));
}
