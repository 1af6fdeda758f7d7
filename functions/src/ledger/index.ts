import type { Area } from '../definitions';

export const ledgerArea = {
  callables: {},
} satisfies Area;
