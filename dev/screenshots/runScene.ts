import type { Browser } from 'playwright-core';

import {
  createPreviewPage,
  listConsoleProblems,
  type PreviewOptions,
} from '@/dev/browser/previewPage';
import { i18n } from '@/locales';

import { listLayoutProblems } from './listLayoutProblems';
import { measureLayout } from './measureLayout';
import { saveScreenshot } from './saveScreenshot';
import type { NamedScene } from './scene';

export interface Variant extends Required<PreviewOptions> {
  /** Appended to each file name, such as `.french.light`. */
  fileSuffix: string;
}

/** Runs `scene` in a new page, prints its files and their problems, and returns its success. */
export async function runScene(
  browser: Browser,
  scene: NamedScene,
  variant: Variant,
): Promise<boolean> {
  const { language, hasLargeText, fileSuffix } = variant;
  const page = await createPreviewPage(browser, variant);

  async function capture(name: string): Promise<void> {
    const path = `screenshots/${name}${fileSuffix}.png`;
    await saveScreenshot(page, path);
    console.log(path);
    for (const problem of new Set(listLayoutProblems(await measureLayout(page), hasLargeText))) {
      console.warn(`In ${path}, ${problem}`);
    }
  }

  try {
    await scene.run({ page, language, t: i18n.getFixedT(language), capture });
    return true;
  } catch (error) {
    console.error(`Scene ${scene.name} failed:`, error);
    await capture(`failures/${scene.name}`);
    return false;
  } finally {
    for (const problem of new Set(await listConsoleProblems(page))) {
      console.warn(`Scene ${scene.name} logged: ${problem}`);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
}
