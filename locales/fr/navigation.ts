import type { navigation as english } from '@/locales/en/navigation';
import type { Translation } from '@/locales/translation';

export const navigation: Translation<typeof english> = {};
