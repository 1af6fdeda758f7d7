import type { connection as english } from '@/locales/en/connection';
import type { Translation } from '@/locales/translation';

export const connection: Translation<typeof english> = {};
