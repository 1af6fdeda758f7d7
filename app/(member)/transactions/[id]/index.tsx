import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ScreenHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { DisputeStatus } from '@/components/disputes/DisputeStatus';
import { FollowUpButton } from '@/components/transactions/FollowUpButton';
import { RelatedTransactions } from '@/components/transactions/RelatedTransactions';
import { TransactionExplanations } from '@/components/transactions/TransactionExplanations';
import { TransactionFields } from '@/components/transactions/TransactionFields';
import { TransactionHelp } from '@/components/transactions/TransactionHelp';
import { TransactionQueryView } from '@/components/transactions/TransactionQueryView';
import { TransactionSummary } from '@/components/transactions/TransactionSummary';
import { useShareTransaction } from '@/hooks/transactions/useShareTransaction';
import { useTransactionRow } from '@/hooks/transactions/useTransactionRow';

export default function TransactionRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useTransactionRow(id);
  const shareTransaction = useShareTransaction();
  const loadedRow = result.data;
  const shareButton = loadedRow && (
    <IconButton
      icon={Share}
      label={t('common.share')}
      onPress={() => void shareTransaction(loadedRow)}
    />
  );

  return (
    <Screen header={<ScreenHeader right={shareButton} />}>
      {result.status === 'ready' && <OfflineBanner updatedAt={result.updatedAt} />}
      <TransactionQueryView result={result}>
        {(row) => (
          <>
            <TransactionSummary row={row} />
            {row.disputeStatus && <DisputeStatus transactionId={id} status={row.disputeStatus} />}
            <TransactionExplanations row={row} />
            <FollowUpButton row={row} />
            <TransactionFields row={row} />
            <RelatedTransactions row={row} />
            <TransactionHelp row={row} />
          </>
        )}
      </TransactionQueryView>
    </Screen>
  );
}
