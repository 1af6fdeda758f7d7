import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/common';
import { languageSchema } from '@/domain/language';
import { useFormatters } from '@/hooks/common/useFormatters';
import { selectLanguage } from '@/hooks/settings/useLanguagePreference';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

const appearanceIcons = { dark: Moon, light: Sun, system: SunMoon };

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const appearance = usePreferencesStore((state) => state.appearance);

  return (
    <SettingsSection title={t('settings.app.title')}>
      <MenuRow
        icon={Bell}
        title={t('settings.app.notifications')}
        onPress={() => router.push('/settings/notifications')}
      />
      <ChoiceRow
        icon={Languages}
        title={t('settings.app.language')}
        note={t('settings.app.languageNote')}
        options={languageSchema.options}
        selectedOption={language}
        getLabel={(option) => t(`settings.app.languages.${option}`)}
        onSelect={selectLanguage}
      />
      <ChoiceRow
        icon={appearanceIcons[appearance]}
        title={t('settings.app.appearance')}
        options={['dark', 'light', 'system']}
        selectedOption={appearance}
        getLabel={(option) => t(`settings.app.appearances.${option}`)}
        onSelect={(option) => usePreferencesStore.setState({ appearance: option })}
      />
    </SettingsSection>
  );
}
