import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintColor } from '@/constants/colors';
import { sizes } from '@/constants/layout';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { getCircleStyle } from './surfaceStyle';

const FONT_SIZE_RATIO = 0.32;

interface AvatarProps {
  name: string;
  /** `self` is the signed-in member, in yellow; `contact` is anyone else, in violet. */
  variant?: 'self' | 'contact';
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** The initials of the first and last words of `name`. */
export function Avatar({
  name,
  variant = 'self',
  size = sizes.touchTarget,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const color = variant === 'self' ? colors.accentText : colors.category.transfer;
  const backgroundColor = variant === 'self' ? colors.accentTint : getTintColor(color);

  return (
    <View aria-hidden style={[getCircleStyle(size), { backgroundColor }]}>
      <AppText
        allowFontScaling={false}
        weight="semibold"
        style={{ color, fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
