import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconCircle } from '@/components/common';
import type { WalletTransaction } from '@/domain/transactions/transaction';

/** Says why `row` cannot be disputed. */
export function DisputeUnavailable({ row }: { row: WalletTransaction }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<IconCircle icon={Flag} size={72} tone="muted" />}
      title={t(`disputes.unavailable.${row.disputeStatus ? 'reportedTitle' : 'title'}`)}
      message={t(`disputes.unavailable.${row.disputeStatus ? 'reportedMessage' : 'message'}`)}
      action={{
        label: t('disputes.unavailable.action'),
        onPress: () => router.dismissTo(`/transactions/${row.id}`),
      }}
    />
  );
}
