import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenHeader, TextLink, Wordmark } from '@/components/common';
import { useFormatters } from '@/hooks/common/useFormatters';
import { selectLanguage } from '@/hooks/settings/useLanguagePreference';

/** The wordmark and a link to the other language, for a worker who cannot reach Settings yet. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const otherLanguage = useFormatters().language === 'en' ? 'fr' : 'en';

  return (
    <ScreenHeader
      leftButton="none"
      center={<Wordmark />}
      right={
        <TextLink
          label={otherLanguage.toUpperCase()}
          aria-label={t(`settings.app.languages.${otherLanguage}`)}
          tone="muted"
          onPress={() => selectLanguage(otherLanguage)}
          style={styles.languageLink}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ languageLink: { alignItems: 'center' } });
