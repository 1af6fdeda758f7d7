import type { home as english } from '@/locales/en/home';
import type { Translation } from '@/locales/translation';

export const home: Translation<typeof english> = {};
