import type { Area } from '../definitions';
import { postDueCashback } from './postDueCashback';
import { saveOffers } from './saveOffers';

export const rewardArea = {
  callables: { saveOffers },
  scheduledJobs: {
    postDueCashback: { schedule: 'every 1 hours', run: postDueCashback },
  },
} satisfies Area;
