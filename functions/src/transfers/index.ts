import type { Area } from '../definitions';

export const transferArea = {
  callables: {},
} satisfies Area;
