import { METRO_PORT, PREVIEW_URL, startMetro } from '@/dev/runner/metro';
import { isPortInUse } from '@/dev/runner/prerequisites';

import { launchChromium } from './chromium';

const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

/** Starts Metro unless it is running, and waits for the web bundle so that pages load quickly. */
export async function ensurePreviewServer(): Promise<void> {
  const browser = await launchChromium();
  try {
    if (!(await isPortInUse(METRO_PORT))) await startMetro();
    const page = await browser.newPage();
    await page.goto(PREVIEW_URL, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
