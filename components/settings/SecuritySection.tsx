import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, SwitchRow } from '@/components/common';
import { biometricIcons } from '@/components/security/biometricIcons';
import { PasswordConfirmationSheet } from '@/components/security/PasswordConfirmationSheet';
import { useSession } from '@/hooks/auth/useSession';
import { useBiometricKind } from '@/hooks/security/useBiometricKind';
import { useBiometricUnlockSetting } from '@/hooks/security/useBiometricUnlockSetting';
import { SettingsSection } from './SettingsSection';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const enrolledKind = useBiometricKind();
  const kind = enrolledKind ?? 'generic';
  const { enableUnlock, disableUnlock, passwordSheetProps } = useBiometricUnlockSetting(kind);
  const isOn = useSession().biometricUnlock === 'on';
  const isUnavailable = enrolledKind === null && !isOn;

  return (
    <>
      <SettingsSection title={t('settings.security.title')}>
        <SwitchRow
          icon={biometricIcons[kind]}
          title={t(`security.biometrics.settingTitle.${kind}`)}
          subtitle={isUnavailable ? t('security.biometrics.notEnrolled') : undefined}
          isOn={isOn}
          isDisabled={isUnavailable}
          onChange={isOn ? disableUnlock : enableUnlock}
        />
        <MenuRow
          icon={KeyRound}
          title={t('settings.password.title')}
          onPress={() => router.push('/settings/password')}
        />
      </SettingsSection>
      <PasswordConfirmationSheet {...passwordSheetProps} />
    </>
  );
}
