import { Option, program } from 'commander';
import pMap from 'p-map';

import { launchChromium } from '@/dev/browser/chromium';
import { ensurePreviewServer } from '@/dev/browser/previewServer';
import { ensureEmulators } from '@/dev/runner/emulators';
import { runCommand } from '@/dev/runner/runCommand';

import { runScene, type Variant } from './runScene';
import { loadScenes } from './scene';

type Flags = Partial<Record<'light' | 'french' | 'small' | 'large' | 'largeText', true>>;

function getScreenSize({ small, large }: Flags): Variant['screenSize'] {
  if (small) return 'small';
  return large ? 'large' : 'regular';
}

program
  .name('npm run screenshots --')
  .description('Saves each screen and state of the browser preview to screenshots/.')
  .argument('[name]', 'run only the scenes whose <area>/<scene> name starts with this')
  .option('--light', 'use the light theme')
  .option('--french', 'use French')
  .option('--small', 'use a 320×568 screen instead of 390×844')
  .addOption(new Option('--large', 'use a 430×932 screen').conflicts('small'))
  .option('--large-text', 'use a text size of 200%')
  .parse();

const [namePrefix = ''] = program.args;
const flags = program.opts<Flags>();
const variant: Variant = {
  appearance: flags.light ? 'light' : 'dark',
  language: flags.french ? 'fr' : 'en',
  screenSize: getScreenSize(flags),
  hasLargeText: flags.largeText ?? false,
  fileSuffix: Object.keys(flags)
    .sort()
    .map((flag) => `.${flag}`)
    .join(''),
};

void runCommand(async () => {
  const scenes = loadScenes(namePrefix);
  if (scenes.length === 0) throw new Error(`No scene name starts with "${namePrefix}".`);

  await Promise.all([ensureEmulators(), ensurePreviewServer()]);
  const browser = await launchChromium();
  const results = await pMap(scenes, (scene) => runScene(browser, scene, variant), {
    concurrency: 2,
  });
  await browser.close();
  return results.every(Boolean) ? 0 : 1;
});
