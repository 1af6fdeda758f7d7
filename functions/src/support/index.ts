import type { Area } from '../definitions';

export const supportArea = {
  callables: {},
} satisfies Area;
