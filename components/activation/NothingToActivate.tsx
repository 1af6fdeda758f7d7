import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCardState } from '@/components/card/NoCardState';
import { EmptyState, SunIllustration } from '@/components/common';

export function NothingToActivate({ hasCard }: { hasCard: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!hasCard) return <NoCardState />;

  return (
    <EmptyState
      title={t('activation.alreadyActivated.title')}
      message={t('activation.alreadyActivated.message')}
      illustration={<SunIllustration size="small" hasCheck />}
      action={{
        label: t('activation.alreadyActivated.action'),
        onPress: () => router.dismissTo('/card'),
      }}
    />
  );
}
