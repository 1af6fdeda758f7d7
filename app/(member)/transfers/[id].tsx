import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, navigateBack, Screen, ScreenHeader } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { UnresolvedRequestBanner } from '@/components/requests/UnresolvedRequestBanner';
import { TransactionNotFound } from '@/components/transactions/TransactionNotFound';
import { ETransferActions } from '@/components/transfers/ETransferActions';
import { ETransferDetails } from '@/components/transfers/ETransferDetails';
import { MemberTransferDetails } from '@/components/transfers/MemberTransferDetails';
import { TransferSkeleton } from '@/components/transfers/TransferSkeleton';
import { useShareTransfer } from '@/hooks/transfers/useShareTransfer';
import { useTransferReceipt } from '@/hooks/transfers/useTransferData';

export default function TransferRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useTransferReceipt(id);
  const shareTransfer = useShareTransfer();
  const receipt = result.data;

  const shareButton = receipt && (
    <IconButton
      icon={Share}
      label={t('transfers.receipt.share')}
      onPress={() => shareTransfer(receipt)}
    />
  );
  const footer =
    receipt?.kind === 'etransfer' ? (
      <ETransferActions transfer={receipt} />
    ) : (
      <Button label={t('common.done')} onPress={navigateBack} />
    );

  return (
    <Screen
      hasGlow
      header={<ScreenHeader leftButton="close" right={shareButton} />}
      footer={receipt && footer}
    >
      {receipt?.kind === 'etransfer' && <OfflineBanner updatedAt={result.updatedAt} />}
      <UnresolvedRequestBanner name="cancelETransfer" />
      <QueryView result={result} skeleton={<TransferSkeleton />}>
        {(transfer) => {
          if (transfer?.kind === 'member') return <MemberTransferDetails transfer={transfer} />;
          if (transfer?.kind === 'etransfer') return <ETransferDetails transfer={transfer} />;
          return (
            <TransactionNotFound
              title={t('transfers.receipt.notFoundTitle')}
              message={t('transfers.receipt.notFoundMessage')}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
