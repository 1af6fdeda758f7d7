import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'services'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|many|other)$/;

function readSources(directory: string) {
  return readdirSync(directory, { encoding: 'utf8', recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** A table counts as used when the source computes a key under it, or names it as a `keyPrefix`. */
function listUnusedKeys(table: object, source: string, prefix = ''): string[] {
  return Object.entries(table).flatMap(([name, value]) => {
    const key = prefix + name.replace(PLURAL_SUFFIX_PATTERN, '');
    if (source.includes(`'${key}'`) || source.includes(`\`${key}.\${`)) return [];
    return typeof value === 'string' ? [key] : listUnusedKeys(value, source, `${key}.`);
  });
}

test('the app uses every translation key', () => {
  const source = SOURCE_DIRECTORIES.flatMap(readSources).join('\n');

  expect(listUnusedKeys(en, source)).toEqual([]);
});
