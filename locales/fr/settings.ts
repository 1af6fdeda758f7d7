import type { settings as english } from '@/locales/en/settings';
import type { Translation } from '@/locales/translation';

export const settings: Translation<typeof english> = {};
