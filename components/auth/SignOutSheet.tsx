import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmationSheet } from '@/components/common';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { isUnresolved, usePendingRequestStore } from '@/stores/pendingRequestStore';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
  message?: string;
}

export function SignOutSheet({ isOpen, onClose, message }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isOffline = useIsOffline();
  const hasUnresolvedRequest = usePendingRequestStore(({ requests }) =>
    requests.some(isUnresolved),
  );

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={() => signOut('requested')}
      icon={LogOut}
      title={t('settings.signOut.title')}
      message={message ?? t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
    >
      {hasUnresolvedRequest && (
        <Banner variant="warning" title={t('settings.signOut.unresolvedRequest')} />
      )}
      {isOffline && <Banner variant="offline" title={t('settings.signOut.offline')} />}
    </ConfirmationSheet>
  );
}
