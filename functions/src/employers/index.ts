import type { Area } from '../definitions';

export const employerArea = {
  callables: {},
} satisfies Area;
