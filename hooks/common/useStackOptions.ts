import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from './useTheme';

/** The options of every stack: screens draw their own header on the background of the theme. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    // On iOS 26 a swipe anywhere goes back by default, which competes with dragging a slider.
    fullScreenGestureEnabled: false,
  };
}
