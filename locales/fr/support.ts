import type { support as english } from '@/locales/en/support';
import type { Translation } from '@/locales/translation';

export const support: Translation<typeof english> = {};
