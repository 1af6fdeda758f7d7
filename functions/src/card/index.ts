import type { Area } from '../definitions';

export const cardArea = {
  callables: {},
} satisfies Area;
