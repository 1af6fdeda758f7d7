import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t('common.loadFailedTitle');
  useAnnouncement(title);

  return (
    <EmptyState
      title={title}
      message={t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      illustration={<IconCircle icon={CloudAlert} size={72} tone="warning" />}
    />
  );
}
