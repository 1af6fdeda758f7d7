import { launchChromium } from '@/dev/browser/chromium';
import { createPreviewPage } from '@/dev/browser/previewPage';

let browser;

beforeEach(async () => {
  browser = await launchChromium();
});

afterEach(() => browser.close());

/** Opens the browser preview at `path`. `options` are those of `createPreviewPage`. */
export async function openPreview(path = '/', options = {}) {
  const page = await createPreviewPage(browser, options);
  await page.goto(path);
  return page;
}
