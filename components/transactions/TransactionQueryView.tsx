import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { QueryView } from '@/components/queries/QueryView';
import { radii, spacing } from '@/constants/layout';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import type { QueryResult } from '@/hooks/queries/queryResult';
import { TransactionNotFound } from './TransactionNotFound';

interface TransactionQueryViewProps {
  result: QueryResult<WalletTransaction | null>;
  children: (row: WalletTransaction) => ReactNode;
}

function TransactionSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={72} height={72} radius={radii.pill} />
      <Skeleton width={130} height={18} />
      <Skeleton width={180} height={44} radius={radii.field} />
      <Skeleton width={150} height={12} />
      <Skeleton height={232} style={styles.fields} />
    </SkeletonGroup>
  );
}

/** Renders one row, or its loading, offline, error or not-found state. */
export function TransactionQueryView({
  result,
  children,
}: TransactionQueryViewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryView result={result} skeleton={<TransactionSkeleton />}>
      {(row) =>
        row ? (
          children(row)
        ) : (
          <TransactionNotFound
            title={t('transactions.detail.notFoundTitle')}
            message={t('transactions.detail.notFoundMessage')}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg },
  fields: { marginTop: spacing.sm },
});
