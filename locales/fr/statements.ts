import type { statements as english } from '@/locales/en/statements';
import type { Translation } from '@/locales/translation';

export const statements: Translation<typeof english> = {};
