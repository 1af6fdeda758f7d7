import type { activation as english } from '@/locales/en/activation';
import type { Translation } from '@/locales/translation';

export const activation: Translation<typeof english> = {};
