import type { ViewStyle } from 'react-native';

import type { ThemeColors } from '@/constants/colors';
import { sizes } from '@/constants/layout';

/** Returns the fill and border of a surface; the border is transparent in the dark theme. */
export function getSurfaceStyle(colors: ThemeColors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderColor: colors.surfaceBorder,
    borderWidth: sizes.border,
  };
}

/** Returns a circle of diameter `size` that centres its content. */
export function getCircleStyle(size: number): ViewStyle {
  return {
    alignItems: 'center',
    borderRadius: size / 2,
    height: size,
    justifyContent: 'center',
    width: size,
  };
}
