import type { Area } from '../definitions';
import { importAtms } from './importAtms';

export const atmArea = {
  callables: { importAtms },
} satisfies Area;
