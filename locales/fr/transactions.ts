import type { transactions as english } from '@/locales/en/transactions';
import type { Translation } from '@/locales/translation';

export const transactions: Translation<typeof english> = {};
