import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

/** Bundles everything but the two Firebase packages, because a deploy uploads one directory. */
export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    sourcemap: true,
  };
}
