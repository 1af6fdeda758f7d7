import type { Area } from '../definitions';
import { createAdvance } from './createAdvance';

export const payArea = {
  callables: { createAdvance },
} satisfies Area;
