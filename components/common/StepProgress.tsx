import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';

interface StepProgressProps {
  /** The current step, from 1 to `stepCount`. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.stepProgress', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 3 },
  segment: { backgroundColor: colors.track, borderRadius: radii.pill, height: 4, width: 31 },
  reached: { backgroundColor: colors.accentIndicator },
}));
