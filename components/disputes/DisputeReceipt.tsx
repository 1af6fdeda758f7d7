import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, IconCircle, Screen, SunIllustration } from '@/components/common';
import { spacing } from '@/constants/layout';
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
        illustration={
          isTall ? (
            <SunIllustration size="small" isRising hasCheck />
          ) : (
            <IconCircle icon={Check} tone="positive" />
          )
        }
        title={t('disputes.sentTitle')}
        message={t('disputes.sentMessage')}
        style={!isTall && styles.compact}
      />
      <CardProtection cardLast4={row.cardLast4} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.md, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
