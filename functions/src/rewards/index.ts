import type { Area } from '../definitions';

export const rewardArea = {
  callables: {},
} satisfies Area;
