import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { MenuRow } from '@/components/common';
import { SettingsSection } from './SettingsSection';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <SettingsSection title={t('settings.account.title')}>
        <MenuRow
          icon={LogOut}
          title={t('settings.signOut.action')}
          hasChevron={false}
          onPress={() => setIsSignOutOpen(true)}
        />
        <MenuRow
          icon={UserRoundX}
          title={t('settings.closeAccount.title')}
          isDestructive
          onPress={() => router.push('/settings/close-account')}
        />
      </SettingsSection>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
