import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '@/constants/layout';
import { getToneColor, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Replaces the colour of `tone`. */
  color?: string;
  strokeWidth?: number;
}

/** A decorative icon; the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = sizes.icon,
  tone = 'default',
  color,
  strokeWidth = 1.9,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? getToneColor(colors, tone)} strokeWidth={strokeWidth} />
    </View>
  );
}
