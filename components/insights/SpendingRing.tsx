import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { timings } from '@/constants/motion';
import type { ChartSlice } from '@/domain/insights/chartSlices';
import { useTheme } from '@/hooks/common/useTheme';
import {
  buildSlicePath,
  CIRCUMFERENCE,
  RING_CENTER,
  RING_RADIUS,
  RING_SIZE,
  STROKE_WIDTH,
} from './ringGeometry';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
/** The cover is one dash around the ring and one equal gap, which the sweep moves into view. */
const DASH_PERIOD = 2 * CIRCUMFERENCE;
const circleProps = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, fill: 'none' };

/** Draws `slices`, and sweeps them in on mount by withdrawing a ring in the background colour. */
export function SpendingRing({ slices }: { slices: ChartSlice[] }): ReactElement {
  const { colors } = useTheme();
  const sweepProgress = useSharedValue(0);
  const coverProps = useAnimatedProps(() => ({
    strokeDashoffset: DASH_PERIOD - CIRCUMFERENCE * sweepProgress.get(),
    strokeOpacity: sweepProgress.get() < 1 ? 1 : 0,
  }));

  useEffect(() => {
    sweepProgress.set(withTiming(1, timings.slow));
  }, [sweepProgress]);

  return (
    <Svg width={RING_SIZE} height={RING_SIZE}>
      {slices.length === 0 && (
        <Circle {...circleProps} stroke={colors.track} strokeWidth={STROKE_WIDTH} />
      )}
      {slices.map((slice) => (
        <Path
          key={slice.category}
          testID="chart-slice"
          d={buildSlicePath(slice)}
          fill="none"
          stroke={colors.category[slice.category]}
          strokeLinecap="round"
          strokeWidth={STROKE_WIDTH}
        />
      ))}
      <G transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}>
        <AnimatedCircle
          {...circleProps}
          animatedProps={coverProps}
          stroke={colors.background}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeWidth={STROKE_WIDTH + 2}
        />
      </G>
    </Svg>
  );
}
