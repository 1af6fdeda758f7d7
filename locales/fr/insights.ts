import type { insights as english } from '@/locales/en/insights';
import type { Translation } from '@/locales/translation';

export const insights: Translation<typeof english> = {};
