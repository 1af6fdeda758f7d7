import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, SunIllustration } from '@/components/common';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsTallWindow } from '@/hooks/common/useIsTallWindow';
import { CardProtection } from './CardProtection';

/** The screen that confirms a report and offers to lock or replace the card. */
export function DisputeReceipt({ row }: { row: WalletTransaction }): ReactElement {
  const { t } = useTranslation();
  const isTall = useIsTallWindow();
  useAnnouncement(t('disputes.sentTitle'));

  function openTransaction(): void {
    router.dismissTo(`/transactions/${row.id}`);
  }

  return (
    <Screen footer={<Button label={t('common.done')} onPress={openTransaction} />}>
      <EmptyState
        illustration={isTall ? <SunIllustration size="small" isRising hasCheck /> : null}
        title={t('disputes.sentTitle')}
        message={t('disputes.sentMessage')}
      />
      <CardProtection cardLast4={row.cardLast4} />
    </Screen>
  );
}
