import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { getSurfaceStyle } from './surfaceStyle';

interface IconButtonProps {
  icon: LucideIcon;
  /** Spoken by screen readers; not drawn. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'accent' | 'plain';
  tone?: Tone;
  size?: number;
  /** Draws an unread dot; say the same in `label`. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone = variant === 'accent' ? 'onAccent' : 'default',
  size = sizes.touchTarget,
  hasDot = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.92}
      style={[
        styles.button,
        { height: size, width: size },
        variant !== 'plain' && styles.surface,
        variant === 'accent' && !isDisabled && styles.accent,
      ]}
    >
      <Icon
        icon={icon}
        tone={isDisabled ? 'disabled' : tone}
        size={size > sizes.touchTarget ? 24 : sizes.icon}
      />
      {hasDot && <View style={styles.dot} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
  surface: getSurfaceStyle(colors),
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  dot: {
    backgroundColor: colors.accentIndicator,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 12,
    position: 'absolute',
    right: 8,
    top: 7,
    width: 12,
  },
}));
