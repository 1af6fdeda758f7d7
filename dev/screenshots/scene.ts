import path from 'node:path';

import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { listModuleNames, loadModule } from '@/dev/runner/moduleDirectory';
import type { Language } from '@/domain/language';

interface SceneContext {
  /** A blank page: start with `signIn(page, member)` or `page.goto('/path')`. */
  page: Page;
  language: Language;
  /** Translates into `language`, so that a scene finds its controls in English and in French. */
  t: TFunction;
  /** Saves the screen as screenshots/<name>.png once it stops moving. */
  capture(name: string): Promise<void>;
}

/** The `scenes` export of a file in scenes/. Each creates its own data and drives the page. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;

export interface NamedScene {
  /** `<file name>/<key in scenes>` */
  name: string;
  run: Scenes[string];
}

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

/** Returns the scenes whose name starts with `namePrefix`. Other areas' files are not loaded. */
export function loadScenes(namePrefix: string): NamedScene[] {
  const [areaPrefix = ''] = namePrefix.split('/');
  return listModuleNames(SCENE_DIRECTORY)
    .filter((area) => area.startsWith(areaPrefix))
    .flatMap((area) => {
      const { scenes } = loadModule<{ scenes: Scenes }>(SCENE_DIRECTORY, area);
      return Object.entries(scenes).map(([key, run]) => ({ name: `${area}/${key}`, run }));
    })
    .filter(({ name }) => name.startsWith(namePrefix));
}
