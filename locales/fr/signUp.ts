import type { signUp as english } from '@/locales/en/signUp';
import type { Translation } from '@/locales/translation';

export const signUp: Translation<typeof english> = {};
