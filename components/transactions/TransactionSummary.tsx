import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText } from '@/components/common';
import { spacing } from '@/constants/layout';
import { isVoided } from '@/domain/transactions/rowState';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTransactionTitle } from '@/hooks/transactions/useTransactionTitle';
import { TransactionIcon } from './TransactionIcon';

export function TransactionSummary({ row }: { row: WalletTransaction }): ReactElement {
  const { formatDateTime } = useFormatters();
  const getTitle = useTransactionTitle();

  return (
    <View style={styles.summary}>
      <TransactionIcon row={row} size={72} />
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {getTitle(row).title}
      </AppText>
      {isVoided(row) ? (
        <Amount cents={Math.abs(row.amountCents)} align="center" tone="muted" isStruck />
      ) : (
        <Amount
          cents={row.amountCents}
          align="center"
          tone={row.amountCents > 0 ? 'positive' : 'default'}
          isSigned
        />
      )}
      <AppText variant="label" tone="muted" align="center">
        {formatDateTime(row.createdAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  title: { marginTop: spacing.sm },
});
