import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintColor } from '@/constants/colors';
import { sizes } from '@/constants/layout';
import { getToneTint, type StatusTone } from '@/constants/theme';
import { useTheme } from '@/hooks/common/useTheme';

import { Icon } from './Icon';
import { getCircleStyle } from './surfaceStyle';

const ICON_SIZE_RATIO = 0.45;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: StatusTone;
  /** Replaces `tone` with a theme colour, such as `colors.category.dining`. */
  color?: string;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'accent',
  color,
  size = sizes.touchTarget,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = color ? getTintColor(color) : getToneTint(colors, tone);

  return (
    <View style={[getCircleStyle(size), { backgroundColor }]}>
      <Icon icon={icon} tone={tone} color={color} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}
