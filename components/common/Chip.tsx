import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales } from '@/constants/fonts';
import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { playHaptic } from '@/services/device/haptics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { getSurfaceStyle } from './surfaceStyle';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** A `preset` is taller and shares its row's width equally with its siblings. */
  variant?: 'filter' | 'preset';
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  variant = 'filter',
  isSelected,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isPreset = variant === 'preset';
  const enabledTone = isSelected ? 'onAccent' : 'default';
  const tone = isDisabled ? 'disabled' : enabledTone;

  function selectChip(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <PressableScale
      aria-label={ariaLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={selectChip}
      style={[styles.target, isPreset && styles.presetTarget, style]}
    >
      <View
        style={[
          styles.pill,
          isPreset && styles.presetPill,
          isSelected && !isDisabled && styles.selected,
        ]}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <AppText
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit={isPreset}
          maxFontSizeMultiplier={isPreset ? maxFontScales.heading : maxFontScales.body}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  presetTarget: { flex: 1 },
  pill: {
    ...getSurfaceStyle(colors),
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.lg - sizes.border,
  },
  presetPill: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
