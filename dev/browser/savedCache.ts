import type { Page } from 'playwright-core';

/** The collections that Home reads. */
export const HOME_COLLECTIONS = ['members', 'wallets', 'employers', 'payPeriods', 'transactions'];

/** Waits until everything that Home shows is in the saved cache. */
export async function waitForSavedHome(page: Page): Promise<void> {
  await page.waitForFunction(
    (names) => names.every((name) => localStorage['sunup.queryCache']?.includes(`"${name}"`)),
    HOME_COLLECTIONS,
  );
}
