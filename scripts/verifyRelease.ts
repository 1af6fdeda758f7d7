import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { execaSync } from 'execa';

import { listDevelopmentSources } from './developmentSources';

/** Returns the paths of the exported files. */
function exportApp(platform: string): string[] {
  const outputDirectory = `dist/${platform}`;
  const options = [`--platform=${platform}`, `--output-dir=${outputDirectory}`, '--source-maps'];
  execaSync('expo', ['export', ...options], { preferLocal: true, stdio: 'inherit' });
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function formatTotalSize(files: string[]): string {
  const byteCount = files.reduce((total, file) => total + statSync(file).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkSourceMap(sourceMapFile: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  const developmentSources = listDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    console.error(`${sourceMapFile} holds development code: ${developmentSources.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${sourceMapFile}: none of ${sources.length} sources is development code`);
  }
}

execaSync('npm', ['run', 'build:functions'], { stdio: 'inherit' });
checkSourceMap('functions/lib/index.js.map');

for (const platform of ['android', 'ios']) {
  const files = exportApp(platform);
  const sourceMapFile = files.find((file) => file.endsWith('.map'));
  if (!sourceMapFile) throw new Error(`The ${platform} export has no source map`);
  checkSourceMap(sourceMapFile);

  // As in a store build, Hermes has moved the debug data from the bytecode to the source map.
  const size = formatTotalSize(files.filter((file) => file !== sourceMapFile));
  console.log(`${platform}: ${size} of bytecode and assets, without debug data`);
}
