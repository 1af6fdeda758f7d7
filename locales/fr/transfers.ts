import type { transfers as english } from '@/locales/en/transfers';
import type { Translation } from '@/locales/translation';

export const transfers: Translation<typeof english> = {};
