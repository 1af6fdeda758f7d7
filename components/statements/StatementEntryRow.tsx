import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/common';
import { TransactionIcon } from '@/components/transactions/TransactionIcon';
import type { StatementEntry } from '@/domain/statements/statement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useEntryTitle } from '@/hooks/statements/useEntryTitle';

export function StatementEntryRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const getEntryTitle = useEntryTitle();
  const { title, subtitle } = getEntryTitle(entry);

  return (
    <ListRow
      leading={<TransactionIcon row={entry} />}
      title={title}
      subtitle={[formatDate(entry.date), subtitle].filter(Boolean).join(' · ')}
      amount={formatMoney(entry.amountCents, { showPlusSign: true })}
      amountTone={entry.amountCents > 0 ? 'positive' : 'default'}
      caption={formatMoney(entry.balanceAfterCents)}
      onPress={() => router.push(`/transactions/${entry.transactionId}`)}
    />
  );
}
