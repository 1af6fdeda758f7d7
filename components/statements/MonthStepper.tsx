import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PeriodStepper } from '@/components/common';
import { spacing } from '@/constants/layout';
import { formatMonthTitle } from '@/domain/statements/months';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useStatementMonths } from '@/hooks/statements/useStatements';

export function MonthStepper({ month }: { month: string }): ReactElement {
  const { language } = useFormatters();
  const { data: months = [] } = useStatementMonths();
  const previousMonth = months.find((candidate) => candidate < month);
  const nextMonth = months.findLast((candidate) => candidate > month);

  return (
    <PeriodStepper
      title={formatMonthTitle(month, language)}
      hasPrevious={previousMonth !== undefined}
      hasNext={nextMonth !== undefined}
      onPrevious={() => router.setParams({ month: previousMonth })}
      onNext={() => router.setParams({ month: nextMonth })}
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({ stepper: { paddingHorizontal: spacing.lg } });
