import type { Area } from '../definitions';

export const disputeArea = {
  callables: {},
} satisfies Area;
