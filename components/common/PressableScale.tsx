import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { timings } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.75;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  pressedScale?: number;
  /** The press animation overrides `opacity` and `transform`. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims and shrinks while pressed, and only dims in Reduce Motion. */
export function PressableScale({
  pressedScale = 0.97,
  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, targetScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withTiming(1, timings.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.fast))}
      style={[style, pressStyle]}
    />
  );
}
