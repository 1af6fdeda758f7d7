import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { TransactionIcon } from '@/components/transactions/TransactionIcon';
import type { EarningsEntry } from '@/domain/pay/earnings';
import { useFormatters } from '@/hooks/common/useFormatters';
import { ShiftRow } from './ShiftRow';

interface EarningsEntryRowProps {
  entry: EarningsEntry;
  earlyAccessPct: number;
}

export function EarningsEntryRow({ entry, earlyAccessPct }: EarningsEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatMoney, formatDate } = useFormatters();
  if (entry.type === 'shift') {
    return <ShiftRow shift={entry.record} earlyAccessPct={earlyAccessPct} />;
  }

  const { id, amountCents } = entry.record;
  const date = entry.date === today ? t('dates.today') : formatDate(entry.date);
  const amount = formatMoney(amountCents, { showPlusSign: true });

  if (entry.type === 'deposit') {
    const { kind } = entry.record;
    return (
      <ListRow
        leading={
          <TransactionIcon
            row={{ type: 'deposit', depositKind: kind, category: 'income', amountCents }}
          />
        }
        title={t(`transactions.kinds.${kind}`)}
        subtitle={t('earnings.deposit', { date })}
        amount={amount}
        amountTone="positive"
        onPress={() => router.navigate(`/transactions/${id}`)}
      />
    );
  }

  const { status, payday } = entry.record;
  return (
    <ListRow
      leading={<TransactionIcon row={{ type: 'advance', category: 'income', amountCents }} />}
      title={t('transactions.kinds.advance')}
      subtitle={t(
        status === 'deducted' ? 'earnings.advance.deducted' : 'earnings.advance.pending',
        { date, payday: formatDate(payday) },
      )}
      amount={amount}
      amountTone="positive"
      onPress={() => router.navigate(`/advances/${id}`)}
    />
  );
}
