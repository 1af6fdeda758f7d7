import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, AppText, DetailRow, RowGroup, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { Statement } from '@/domain/statements/statement';
import { calculateStatementTotals } from '@/domain/statements/totals';
import { useFormatters } from '@/hooks/common/useFormatters';
import { listBalanceLines, listIncomeLines } from '@/services/statements/statementText';

export function StatementSummary({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const balanceLines = listBalanceLines(statement, t, language);

  return (
    <View style={styles.summary}>
      <RowGroup>
        <View style={styles.income}>
          <AppText variant="label" tone="muted">
            {t('statements.income')}
          </AppText>
          <Amount cents={calculateStatementTotals(statement.entries).incomeCents} size="small" />
        </View>
        {listIncomeLines(statement, t, language).map((line) => (
          <DetailRow key={line.label} {...line} />
        ))}
      </RowGroup>
      <RowGroup>
        {balanceLines.map((line) => (
          <DetailRow
            key={line.label}
            {...line}
            aria-label={`${line.label}, ${line.value}`}
            isEmphasized={line === balanceLines.at(-1)}
          />
        ))}
      </RowGroup>
      <SectionHeader
        title={t('statements.entries')}
        subtitle={t(
          statement.entries.length === 0 ? 'statements.noEntries' : 'statements.entriesNote',
        )}
        style={styles.entriesHeading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  income: { paddingBottom: spacing.md, paddingTop: spacing.panel },
  entriesHeading: { marginBottom: spacing.xs, marginTop: spacing.md },
});
