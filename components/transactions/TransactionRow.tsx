import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { getLocalDate } from '@/domain/calendar';
import { isVoided } from '@/domain/transactions/rowState';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTransactionTitle } from '@/hooks/transactions/useTransactionTitle';
import { TransactionIcon } from './TransactionIcon';

interface TransactionRowProps {
  row: WalletTransaction;
  /** `grouped` sits under the heading of its day. `dated` adds today's time or an earlier date. */
  variant?: 'grouped' | 'dated';
  isAmountHidden?: boolean;
  isInPanel?: boolean;
}

/** A row of history that opens its detail. */
export function TransactionRow({
  row,
  variant = 'grouped',
  isAmountHidden = false,
  isInPanel,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatMoney, formatDate, formatRelativeDate, formatTime } = useFormatters();
  const getTitle = useTransactionTitle();
  const { title, subtitle } = getTitle(row);
  const formattedAmount = isVoided(row)
    ? formatMoney(Math.abs(row.amountCents))
    : formatMoney(row.amountCents, { showPlusSign: true });

  function getDescription(): string | undefined {
    if (row.declineReason) return t(`transactions.row.declined.${row.declineReason}`);
    if (row.type === 'card_purchase') return t(`transactions.categories.${row.category}`);
    if (row.type === 'advance' && row.payday && variant === 'grouped') {
      return t('transactions.row.fromPayday', { date: formatDate(row.payday) });
    }
    if (row.type === 'shortfall_cover' || row.type === 'shortfall_repayment') {
      return t('transactions.row.shortfall');
    }
    return row.note ?? subtitle;
  }

  function formatTimeOrDate(): string {
    const date = getLocalDate(row.createdAt);
    return date === today ? formatTime(row.createdAt) : formatRelativeDate(date);
  }

  function getCaption(): { caption?: string; captionTone?: Tone } {
    if (row.declineReason) return {};
    if (row.status !== 'posted') return { caption: t(`transactions.statuses.${row.status}`) };
    if (row.disputeStatus) {
      const captionTone = row.disputeStatus === 'open' ? 'warning' : 'muted';
      return { caption: t(`transactions.row.dispute.${row.disputeStatus}`), captionTone };
    }
    if (row.refundedCents) {
      const isPartial = row.refundedCents < -row.amountCents;
      return { caption: t(`transactions.row.${isPartial ? 'partlyRefunded' : 'refunded'}`) };
    }
    if (row.cashbackCents > 0 && !isAmountHidden) {
      const amount = formatMoney(row.cashbackCents);
      return { caption: t('transactions.row.cashback', { amount }), captionTone: 'accent' };
    }
    return {};
  }

  return (
    <ListRow
      leading={<TransactionIcon row={row} />}
      title={title}
      subtitle={[getDescription(), variant === 'dated' && formatTimeOrDate()]
        .filter(Boolean)
        .join(' · ')}
      subtitleTone={row.declineReason ? 'negative' : 'muted'}
      amount={isAmountHidden ? t('common.amountHidden') : formattedAmount}
      isAmountMasked={isAmountHidden}
      amountTone={row.amountCents > 0 ? 'positive' : undefined}
      isAmountStruck={isVoided(row)}
      isInPanel={isInPanel}
      {...getCaption()}
      onPress={() => router.push(`/transactions/${row.id}`)}
    />
  );
}
