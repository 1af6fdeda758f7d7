import type { security as english } from '@/locales/en/security';
import type { Translation } from '@/locales/translation';

export const security: Translation<typeof english> = {};
