import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import { useRelatedRows, useTransactionRow } from '@/hooks/transactions/useTransactionRow';
import { TransactionRow } from './TransactionRow';

function RelatedRowsPanel({ rows }: { rows: WalletTransaction[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;

  return (
    <Panel style={styles.panel}>
      <SectionHeader
        variant="label"
        title={t('transactions.detail.related', { count: rows.length })}
      />
      {rows.map((row) => (
        <TransactionRow key={row.id} row={row} variant="dated" isInPanel />
      ))}
    </Panel>
  );
}

function OriginPanel({ originId }: { originId: string }): ReactElement {
  const { data: origin } = useTransactionRow(originId);
  return <RelatedRowsPanel rows={origin ? [origin] : []} />;
}

function DerivedRowsPanel({ row }: { row: WalletTransaction }): ReactElement {
  return <RelatedRowsPanel rows={useRelatedRows(row)} />;
}

/** The row that caused `row`, or else the rows that it caused. */
export function RelatedTransactions({ row }: { row: WalletTransaction }): ReactElement {
  return row.relatedTransactionId ? (
    <OriginPanel originId={row.relatedTransactionId} />
  ) : (
    <DerivedRowsPanel row={row} />
  );
}

const styles = StyleSheet.create({ panel: { paddingBottom: spacing.sm } });
