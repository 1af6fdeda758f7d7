import type { requests as english } from '@/locales/en/requests';
import type { Translation } from '@/locales/translation';

export const requests: Translation<typeof english> = {};
