import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { getToneColor, type Tone } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

type ButtonVariant =
  'primary' | 'secondary' | 'inverse' | 'text' | 'destructive' | 'destructiveText';

interface ButtonAppearance {
  tone: Tone;
  fill?: Exclude<keyof ThemeColors, 'category'>;
}

const enabledAppearances: Record<ButtonVariant, ButtonAppearance> = {
  primary: { tone: 'onAccent', fill: 'accent' },
  secondary: { tone: 'default', fill: 'elevatedSurface' },
  inverse: { tone: 'onInverse', fill: 'inverse' },
  text: { tone: 'default' },
  destructive: { tone: 'negative', fill: 'negativeTint' },
  destructiveText: { tone: 'negative' },
};

const disabledAppearances: Record<ButtonVariant, ButtonAppearance> = {
  primary: { tone: 'disabled', fill: 'elevatedSurface' },
  secondary: { tone: 'disabled', fill: 'elevatedSurface' },
  inverse: { tone: 'onAccentDisabled', fill: 'onAccentTrack' },
  text: { tone: 'disabled' },
  destructive: { tone: 'disabled', fill: 'elevatedSurface' },
  destructiveText: { tone: 'disabled' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  /** Omitted in large text, which needs its width. */
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** Shown above the button while `isDisabled` is true. */
  disabledReason?: string | null;
  /** Keeps a disabled label readable, because it states the reason. */
  isLabelReason?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPending = false,
  isDisabled = false,
  disabledReason,
  isLabelReason = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { tone, fill } = (isDisabled ? disabledAppearances : enabledAppearances)[variant];
  // Beside a label in large text, the spinner would make it wrap and move the screen.
  const isLabelCovered = isPending && hasLargeText && fill !== undefined;

  return (
    <View style={[styles.container, style]}>
      {isDisabled && disabledReason ? (
        <AppText variant="label" tone="muted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
      <PressableScale
        aria-label={ariaLabel}
        aria-busy={isPending}
        disabled={isDisabled || isPending}
        onPress={() => onPress()}
        style={[
          styles.button,
          (size === 'compact' || !fill) && styles.compact,
          hasLargeText && styles.largeText,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {isPending && (
          <ActivityIndicator
            aria-hidden
            color={getToneColor(colors, tone)}
            style={isLabelCovered && StyleSheet.absoluteFill}
          />
        )}
        {!isPending && !hasLargeText && icon && <Icon icon={icon} tone={tone} />}
        <AppText
          variant="button"
          tone={isDisabled && isLabelReason ? 'muted' : tone}
          align="center"
          style={[styles.label, isLabelCovered && styles.covered]}
        >
          {label}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, maxWidth: '100%' },
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  compact: { minHeight: 48, paddingHorizontal: 22 },
  largeText: { borderRadius: radii.hero, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  covered: { opacity: 0 },
});
