import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/domain/language';
import { i18n } from '@/locales';
import { InterfaceProvider } from '@/providers/InterfaceProvider';

/** Renders a presentational component with the theme, translations, sheet host and toast host. */
export function renderComponent(element: ReactElement, language: Language = 'en') {
  const translations = i18n.cloneInstance({ lng: language });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={translations}>
        <InterfaceProvider appearance="dark">{children}</InterfaceProvider>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
