import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconCircle } from '@/components/common';

export function NoCardState(): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t('card.missing.title')}
      message={t('card.missing.message')}
      illustration={<IconCircle icon={CreditCard} size={72} />}
      action={{ label: t('card.chatWithUs'), onPress: () => router.push('/help?tab=chat') }}
    />
  );
}
