import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Screen, TabHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppSection } from '@/components/settings/AppSection';
import { HelpSection } from '@/components/settings/HelpSection';
import { PaySection } from '@/components/settings/PaySection';
import { ProfileSummary } from '@/components/settings/ProfileSummary';
import { SecuritySection } from '@/components/settings/SecuritySection';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isTabScreen header={<TabHeader title={t('navigation.settings')} />}>
      <OfflineBanner />
      <ProfileSummary />
      <PaySection />
      <SecuritySection />
      <AppSection />
      <HelpSection />
      <AccountSection />
      <AppText variant="caption" tone="muted" align="center">
        {t('settings.account.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
