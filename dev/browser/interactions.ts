import type { Page } from 'playwright-core';

/** Clicks the last button named `name`, which is the one in a sheet if a sheet is open. */
export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Like `clickButton`, for a button whose name contains `text`. */
export function clickButtonContaining(page: Page, text: string): Promise<void> {
  return page.getByRole('button', { name: text }).last().click();
}

/** Reports `text` to the fake QR scanner. */
export function scanCode(page: Page, text: string): Promise<void> {
  return page.evaluate(`fakeDevice.qrScanner.scanCode(${JSON.stringify(text)})`);
}

/** Waits for `text` on the top screen. The screens below it stay in the page, hidden. */
export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
