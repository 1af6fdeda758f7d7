import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const requireModule = createRequire(__filename);

/** Returns the names of the TypeScript files in `directory`, without their extension. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
}

export function loadModule<Exports>(directory: string, name: string): Exports {
  return requireModule(path.join(directory, `${name}.ts`));
}
