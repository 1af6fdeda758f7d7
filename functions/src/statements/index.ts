import type { Area } from '../definitions';

export const statementArea = {
  callables: {},
} satisfies Area;
