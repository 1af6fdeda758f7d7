import type { atms as english } from '@/locales/en/atms';
import type { Translation } from '@/locales/translation';

export const atms: Translation<typeof english> = {};
