import { z } from 'zod/v3';

export const languageSchema = z.enum(['en', 'fr']);
export type Language = z.infer<typeof languageSchema>;

export const localeByLanguage: Record<Language, string> = { en: 'en-CA', fr: 'fr-CA' };
