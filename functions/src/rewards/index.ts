import type { Area } from '../definitions';
import { saveOffers } from './saveOffers';

export const rewardArea = {
  callables: { saveOffers },
} satisfies Area;
