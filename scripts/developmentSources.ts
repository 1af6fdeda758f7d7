// Metro writes a source path as /dev/index.ts, and esbuild as ../../dev/index.ts.
const DEVELOPMENT_SOURCE_PATTERN = /^[./]*(dev|tests|benchmarks)\//;

/** Returns the entries of a source map's `sources` that must not be in a release. */
export function listDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
