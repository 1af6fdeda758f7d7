import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper, SegmentedControl } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useInsightLabels } from '@/hooks/insights/useInsightLabels';
import type { PeriodSelection } from '@/hooks/insights/useInsightPeriod';

export function PeriodControls({ selection }: { selection: PeriodSelection }): ReactElement {
  const { t } = useTranslation();
  const { getPeriodLabel } = useInsightLabels();

  return (
    <View style={styles.controls}>
      <SegmentedControl
        options={[
          { value: 'week', label: t('insights.units.week') },
          { value: 'month', label: t('insights.units.month') },
        ]}
        value={selection.period.unit}
        onChange={selection.selectUnit}
      />
      <PeriodStepper
        title={getPeriodLabel(selection.period)}
        hasPrevious={selection.hasPrevious}
        hasNext={selection.hasNext}
        onPrevious={selection.selectPrevious}
        onNext={selection.selectNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xs, marginBottom: -spacing.sm } });
