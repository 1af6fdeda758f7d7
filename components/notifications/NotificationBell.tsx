import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { useHasUnreadNotifications } from '@/hooks/notifications/useInbox';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const hasUnread = useHasUnreadNotifications();

  return (
    <IconButton
      icon={Bell}
      label={hasUnread ? t('notifications.unreadBell') : t('notifications.title')}
      hasDot={hasUnread}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
