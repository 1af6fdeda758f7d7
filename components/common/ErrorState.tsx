import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
  icon?: LucideIcon;
}

export function ErrorState({
  onRetry,
  title,
  message,
  icon = CloudAlert,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const errorTitle = title ?? t('common.loadFailedTitle');
  useAnnouncement(errorTitle);

  return (
    <EmptyState
      title={errorTitle}
      message={message ?? t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      illustration={<IconCircle icon={icon} size={72} tone="warning" />}
    />
  );
}
