import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, SectionHeader } from '@/components/common';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function LatestTransactions({ rows }: { rows: WalletTransaction[] }): ReactElement {
  const { t } = useTranslation();
  const isBalanceHidden = usePreferencesStore((state) => state.isBalanceHidden);

  if (rows.length === 0) {
    return (
      <EmptyState
        title={t('home.latest.emptyTitle')}
        message={t('home.latest.emptyMessage')}
        illustration={null}
      />
    );
  }
  return (
    <View>
      <SectionHeader
        title={t('home.latest.title')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/transactions') }}
      />
      {rows.map((row) => (
        <TransactionRow key={row.id} row={row} variant="dated" isAmountHidden={isBalanceHidden} />
      ))}
    </View>
  );
}
