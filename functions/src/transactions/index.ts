import type { Area } from '../definitions';

export const transactionArea = {
  webhooks: {},
} satisfies Area;
