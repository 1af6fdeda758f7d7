import type { paySettings as english } from '@/locales/en/paySettings';
import type { Translation } from '@/locales/translation';

export const paySettings: Translation<typeof english> = {};
