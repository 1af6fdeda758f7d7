import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { execaSync } from 'execa';

import { listDevelopmentSources } from './developmentSources';

function exportApp(outputDirectory: string, ...options: string[]): string[] {
  execaSync('expo', ['export', `--output-dir=${outputDirectory}`, ...options], {
    preferLocal: true,
    stdio: 'inherit',
  });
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
  const files = exportApp(`dist/${platform}`, `--platform=${platform}`, '--source-maps');
  const sourceMapFile = files.find((file) => file.endsWith('.map'));
  if (!sourceMapFile) throw new Error(`The ${platform} export has no source map`);
  checkSourceMap(sourceMapFile);
}

// Hermes moves debug data from the bytecode to the source map, so the size is measured without one.
const androidFiles = exportApp('dist/android', '--platform=android');
const bytecodeFiles = androidFiles.filter((file) => file.endsWith('.hbc'));
console.log(
  `Android export: ${formatTotalSize(androidFiles)}, of which ${formatTotalSize(bytecodeFiles)} is bytecode`,
);
