import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/common';
import { useEmployer, useMember } from '@/hooks/account/useAccount';
import { useFormatters } from '@/hooks/common/useFormatters';
import { SettingsSection } from './SettingsSection';

export function PaySection(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const preferences = useMember().data?.preferences;
  const employer = useEmployer().data;
  const isAutoPayOn = employer?.autoPayEnabled && preferences?.autoPayConsentedAt;

  function formatLimit(limitCents: number | null): string {
    return limitCents === null ? t('settings.pay.noLimit') : formatMoney(limitCents);
  }

  return (
    <SettingsSection title={t('settings.pay.title')}>
      <MenuRow
        icon={Sunrise}
        title={t('settings.pay.autoPay')}
        value={preferences && employer && t(isAutoPayOn ? 'common.on' : 'common.off')}
        onPress={() => router.push('/settings/auto-pay')}
      />
      <MenuRow
        icon={Gauge}
        title={t('settings.pay.personalLimit')}
        value={preferences && formatLimit(preferences.personalLimitCents)}
        onPress={() => router.push('/settings/personal-limit')}
      />
      <MenuRow
        icon={FileText}
        title={t('settings.pay.statements')}
        onPress={() => router.push('/statements')}
      />
    </SettingsSection>
  );
}
