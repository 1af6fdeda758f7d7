import { useWindowDimensions } from 'react-native';

/** Returns the scale that the system's text size gives to text limited to `maxFontScale`. */
export function useFontScale(maxFontScale: number): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
