import type { auth as english } from '@/locales/en/auth';
import type { Translation } from '@/locales/translation';

export const auth: Translation<typeof english> = {};
