import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, TabHeader } from '@/components/common';
import { HistoryControls } from '@/components/transactions/HistoryControls';
import { HistoryResults } from '@/components/transactions/HistoryResults';
import { useFilteredHistory } from '@/hooks/transactions/useFilteredHistory';

export default function TransactionsRoute(): ReactElement {
  const { t } = useTranslation();
  const history = useFilteredHistory();
  const statementsButton = (
    <IconButton
      icon={FileDown}
      label={t('transactions.list.statements')}
      onPress={() => router.push('/statements')}
    />
  );

  return (
    <Screen
      isTabScreen
      isScrollable={false}
      header={<TabHeader title={t('navigation.transactions')} right={statementsButton} />}
    >
      <HistoryControls history={history} />
      <HistoryResults history={history} />
    </Screen>
  );
}
