import type { earnings as english } from '@/locales/en/earnings';
import type { Translation } from '@/locales/translation';

export const earnings: Translation<typeof english> = {};
