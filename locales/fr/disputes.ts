import type { disputes as english } from '@/locales/en/disputes';
import type { Translation } from '@/locales/translation';

export const disputes: Translation<typeof english> = {};
