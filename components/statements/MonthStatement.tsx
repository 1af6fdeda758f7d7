import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, ScreenHeader, Skeleton, SkeletonGroup } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import { useScrollOverflow } from '@/hooks/common/useScrollOverflow';
import { useStatement } from '@/hooks/statements/useStatements';
import { MonthStepper } from './MonthStepper';
import { ShareStatementButton } from './ShareStatementButton';
import { StatementEntryRow } from './StatementEntryRow';
import { StatementSummary } from './StatementSummary';

function StatementSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.content, styles.skeleton]}>
      <Skeleton height={232} />
      <Skeleton height={184} />
    </SkeletonGroup>
  );
}

export function MonthStatement({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const result = useStatement(month);
  const { isOverflowing, scrollViewProps } = useScrollOverflow();

  return (
    <Screen
      header={<ScreenHeader title={t('statements.detailTitle')} />}
      footer={
        result.status === 'ready' && (
          <ShareStatementButton statement={result.data} issuedAt={result.updatedAt} />
        )
      }
      isScrollable={false}
      isListOverflowing={isOverflowing}
    >
      <MonthStepper month={month} />
      {result.data && <OfflineBanner updatedAt={result.updatedAt} style={styles.banner} />}
      <QueryView fillsScreen result={result} skeleton={<StatementSkeleton />}>
        {(statement) => (
          <FlashList
            key={statement.month}
            {...scrollViewProps}
            data={statement.entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <StatementEntryRow entry={item} />}
            ListHeaderComponent={<StatementSummary statement={statement} />}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  skeleton: { gap: spacing.md },
  banner: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter },
});
