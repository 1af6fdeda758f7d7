import type { notifications as english } from '@/locales/en/notifications';
import type { Translation } from '@/locales/translation';

export const notifications: Translation<typeof english> = {};
