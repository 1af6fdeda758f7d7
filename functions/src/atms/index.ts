import type { Area } from '../definitions';

export const atmArea = {
  callables: {},
} satisfies Area;
