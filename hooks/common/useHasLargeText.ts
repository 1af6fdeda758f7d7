import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/constants/fonts';

/** Returns true when the system text size is too large for two texts to share a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.heading;
}
