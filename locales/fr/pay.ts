import type { pay as english } from '@/locales/en/pay';
import type { Translation } from '@/locales/translation';

export const pay: Translation<typeof english> = {};
