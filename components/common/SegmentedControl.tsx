import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales } from '@/constants/fonts';
import { radii, sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { playHaptic } from '@/services/device/haptics';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { getSurfaceStyle } from './surfaceStyle';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              !hasLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="detail"
              tone={isSelected ? 'default' : 'muted'}
              weight={isSelected ? 'semibold' : 'medium'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.heading}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...getSurfaceStyle(colors),
    borderRadius: radii.hero,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
  },
  // The border is part of the touch target but looks like the track's padding.
  segment: {
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.selectedSurface },
}));
