import type { errors as english } from '@/locales/en/errors';
import type { Translation } from '@/locales/translation';

export const errors: Translation<typeof english> = {};
