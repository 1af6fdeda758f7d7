import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconCircle } from '@/components/common';

interface TransactionNotFoundProps {
  title: string;
  message: string;
}

export function TransactionNotFound({ title, message }: TransactionNotFoundProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<IconCircle icon={SearchX} size={72} tone="muted" />}
      title={title}
      message={message}
      action={{
        label: t('transactions.list.showAll'),
        onPress: () => router.dismissTo('/transactions'),
      }}
    />
  );
}
