import type { rewards as english } from '@/locales/en/rewards';
import type { Translation } from '@/locales/translation';

export const rewards: Translation<typeof english> = {};
