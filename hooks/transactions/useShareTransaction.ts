import { useTranslation } from 'react-i18next';
import { getLocalDate } from '@/domain/calendar';
import { formatReference } from '@/domain/transactions/reference';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useShareText } from '@/hooks/common/useShareText';
import { useTransactionTitle } from './useTransactionTitle';

export function useShareTransaction(): (row: WalletTransaction) => Promise<void> {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatTime } = useFormatters();
  const getTitle = useTransactionTitle();
  const shareText = useShareText();

  return (row) => {
    const { title, subtitle } = getTitle(row);
    return shareText(
      t('transactions.detail.shareMessage', {
        title: subtitle ? `${title} · ${subtitle}` : title,
        amount: formatMoney(Math.abs(row.amountCents)),
        date: formatDate(getLocalDate(row.createdAt), 'monthDayYear'),
        time: formatTime(row.createdAt),
        status: t(`transactions.statuses.${row.status}`),
        reference: formatReference(row.id),
      }),
    );
  };
}
