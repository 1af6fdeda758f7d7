import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, RowGroup } from '@/components/common';
import { canOpenDispute } from '@/domain/disputes/eligibility';
import { isCardDebit } from '@/domain/transactions/rowState';
import type { WalletTransaction } from '@/domain/transactions/transaction';

/** Leads to the dispute form if `row` can be disputed, and otherwise to support. */
export function TransactionHelp({ row }: { row: WalletTransaction }): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {isCardDebit(row) && row.status === 'pending' && (
        <MenuRow
          icon={Flag}
          title={t('transactions.detail.unknownHoldTitle')}
          subtitle={t('transactions.detail.unknownHoldMessage')}
          onPress={() => router.push('/card')}
        />
      )}
      {canOpenDispute(row) ? (
        <MenuRow
          icon={Flag}
          title={t('disputes.title')}
          onPress={() => router.push(`/transactions/${row.id}/dispute`)}
        />
      ) : (
        <MenuRow
          icon={MessagesSquare}
          title={t('transactions.detail.askSupport')}
          onPress={() => router.push('/help?tab=chat')}
        />
      )}
    </RowGroup>
  );
}
