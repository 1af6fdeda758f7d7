import type { Page } from 'playwright-core';

const FRAME_INTERVAL_MS = 150;
// A spinner or a skeleton never stops moving.
const MAX_FRAME_COUNT = 8;

/** Saves the page to `path` when two consecutive frames are equal. */
export async function saveScreenshot(page: Page, path: string): Promise<void> {
  let previousFrame: Buffer | undefined;
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot({ path });
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}
