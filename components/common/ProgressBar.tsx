import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { radii } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/common/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** Spoken by screen readers; not drawn. */
  label: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, color, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { backgroundColor: color ?? colors.accentIndicator, width: `${percentage}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { backgroundColor: colors.track, borderRadius: radii.pill, height: 4 },
  fill: { borderRadius: radii.pill, height: '100%' },
}));
