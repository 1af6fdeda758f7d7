import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { brandColors } from '@/constants/colors';
import { durationsMs, timings } from '@/constants/motion';
import { useTheme } from '@/hooks/common/useTheme';

const widthBySize = { small: 180, medium: 258, large: 300, hero: 386 };
/** On a short phone the sun shrinks, to leave this much for the text and buttons. */
const RESERVED_SCREEN_HEIGHT = 400;

// The drawing is 300 units wide, with its origin at the centre of the horizon.
const HALOS = [
  { radius: 150, opacity: { dark: 0.04, light: 0.1 } },
  { radius: 122, opacity: { dark: 0.065, light: 0.14 } },
  { radius: 95, opacity: { dark: 0.11, light: 0.22 } },
];
const REFLECTIONS = [
  { y: 6.5, width: 175, opacity: 0.95 },
  { y: 18.5, width: 112, opacity: 0.5 },
  { y: 30.5, width: 56, opacity: 0.25 },
];

interface SunIllustrationProps {
  /** A named size, or a width in points. */
  size?: keyof typeof widthBySize | number;
  /** Raises the sun from behind the horizon on mount. */
  isRising?: boolean;
  hasCheck?: boolean;
}

export function SunIllustration({
  size = 'medium',
  isRising = false,
  hasCheck = false,
}: SunIllustrationProps): ReactElement {
  const { scheme } = useTheme();
  const gradientId = useId();
  const windowDimensions = useWindowDimensions();
  const maxWidth = clamp(
    windowDimensions.height - RESERVED_SCREEN_HEIGHT,
    widthBySize.small,
    windowDimensions.width,
  );
  const width = Math.min(typeof size === 'number' ? size : widthBySize[size], maxWidth);
  const skyProps = { width, height: width / 2, viewBox: '-150 -150 300 150' };

  const riseProgress = useSharedValue(isRising ? 0 : 1);
  const haloStyle = useAnimatedStyle(() => ({ opacity: riseProgress.get() }));
  const sunStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ((1 - riseProgress.get()) * width) / 4 }],
  }));

  useEffect(() => {
    // The delay lets the screen transition finish first.
    if (isRising) riseProgress.set(withDelay(durationsMs.medium, withTiming(1, timings.slow)));
  }, [isRising, riseProgress]);

  return (
    <View aria-hidden style={[styles.illustration, { width }]}>
      <View style={styles.sky}>
        <Animated.View style={haloStyle}>
          <Svg {...skyProps}>
            {HALOS.map(({ radius, opacity }) => (
              <Circle key={radius} r={radius} fill={brandColors.halo} opacity={opacity[scheme]} />
            ))}
          </Svg>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, sunStyle]}>
          <Svg {...skyProps}>
            <Defs>
              <LinearGradient id={gradientId} x1="0%" y1="0%" x2="0%" y2="100%">
                <Stop offset={0} stopColor={brandColors.gradient[0]} />
                <Stop offset={0.45} stopColor={brandColors.yellow} />
                <Stop offset={1} stopColor={brandColors.orange} />
              </LinearGradient>
            </Defs>
            <Path d="M-70 0a70 70 0 0 1 140 0z" fill={`url(#${gradientId})`} />
            {hasCheck && (
              <Path
                d="M-13 -30l8.5 8.5l17.5 -18.5"
                fill="none"
                stroke={brandColors.black}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeWidth={5}
              />
            )}
          </Svg>
        </Animated.View>
      </View>
      <Svg width={width} height={(width * 36) / 300} viewBox="-150 0 300 36">
        {REFLECTIONS.map((reflection) => (
          <Rect
            key={reflection.y}
            {...reflection}
            x={-reflection.width / 2}
            height={5}
            rx={2.5}
            fill={brandColors.orange}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  sky: { overflow: 'hidden' },
});
