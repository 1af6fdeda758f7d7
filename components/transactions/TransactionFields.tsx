import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  CopyableDetailRow,
  DetailRow,
  MaskedCardNumber,
  RowGroup,
} from '@/components/common';
import type { StatusTone } from '@/constants/theme';
import { formatReference } from '@/domain/transactions/reference';
import { canEditCategory } from '@/domain/transactions/rowState';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { getTransactionKind } from '@/domain/transactions/transactionKind';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTransactionTitle } from '@/hooks/transactions/useTransactionTitle';
import { CategoryField } from './CategoryField';

const toneByStatus: Record<WalletTransaction['status'], StatusTone> = {
  pending: 'warning',
  posted: 'positive',
  failed: 'negative',
  reversed: 'muted',
};

export function TransactionFields({ row }: { row: WalletTransaction }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const getTitle = useTransactionTitle();
  const { subtitle } = getTitle(row);
  const isSubtitleKind = subtitle === t(`transactions.kinds.${getTransactionKind(row)}`);
  const nameField = row.merchant ? 'merchant' : 'sender';
  const isCategoryEditable = canEditCategory(row);

  return (
    <RowGroup>
      <DetailRow
        label={t('transactions.fields.status')}
        value={
          <Badge label={t(`transactions.statuses.${row.status}`)} tone={toneByStatus[row.status]} />
        }
      />
      {subtitle !== undefined && row.type !== 'card_purchase' && (
        <DetailRow
          label={t(`transactions.fields.${isSubtitleKind ? 'type' : nameField}`)}
          value={subtitle}
        />
      )}
      {row.note !== undefined && (
        <DetailRow label={t('transactions.fields.note')} value={row.note} />
      )}
      {isCategoryEditable && <CategoryField row={row} />}
      {!isCategoryEditable && row.type === 'refund' && (
        <DetailRow
          label={t('transactions.fields.category')}
          value={t(`transactions.categories.${row.category}`)}
        />
      )}
      {row.cardLast4 !== undefined && (
        <DetailRow
          label={t('transactions.fields.card')}
          value={<MaskedCardNumber last4={row.cardLast4} />}
        />
      )}
      <DetailRow label={t('transactions.fields.fee')} value={formatMoney(0)} />
      <CopyableDetailRow
        label={t('transactions.fields.reference')}
        value={formatReference(row.id)}
      />
    </RowGroup>
  );
}
