import type { Area } from '../definitions';

export const authArea = {
  callables: {},
} satisfies Area;
