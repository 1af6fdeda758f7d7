import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { languageSchema } from '@/domain/language';
import { i18n } from '@/locales';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Applies the chosen language, or else the first of the phone's languages that Sunup has. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const selectedLanguage = usePreferencesStore((state) => state.language);
  const phoneLanguage = useLocales()
    .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
    .find(Boolean);
  const language = selectedLanguage ?? phoneLanguage ?? 'en';

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
