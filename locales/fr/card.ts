import type { card as english } from '@/locales/en/card';
import type { Translation } from '@/locales/translation';

export const card: Translation<typeof english> = {};
