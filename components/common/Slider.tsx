import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { brandColors, getTintColor } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { timings } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { playHaptic } from '@/services/device/haptics';

import { AppText } from './AppText';
import { getAdjacentValue, getSliderRatio, getSliderValue, type SliderRange } from './sliderScale';
import { getCircleStyle } from './surfaceStyle';

const HALO_SIZE = 46;
const THUMB_SIZE = 32;
const TRACK_INSET = 14;
const DRAG_THRESHOLD = 4;

interface SliderProps extends SliderRange {
  value: number;
  onChange: (value: number) => void;
  /** Spoken by screen readers; not drawn. */
  label: string;
  /** Formats the spoken value and the captions under the track's ends. */
  formatValue: (value: number) => string;
}

/** Picks an integer; the thumb follows the finger on the UI thread and `onChange` fires per step. */
export function Slider({
  value,
  onChange,
  min,
  max,
  step,
  label,
  formatValue,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const range = { min, max, step };
  const valueRatio = getSliderRatio(value, range);
  const [trackWidth, setTrackWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const thumbRatio = useSharedValue(valueRatio);
  const lastDraggedValue = useSharedValue<number | null>(null);

  useEffect(() => {
    if (!isDragging) thumbRatio.set(withTiming(valueRatio, timings.fast));
  }, [isDragging, thumbRatio, valueRatio]);

  function changeValue(nextValue: number): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    changeValue(getAdjacentValue(value, nativeEvent.actionName === 'increment' ? 1 : -1, range));
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => {
      lastDraggedValue.set(null);
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate((event) => {
      const ratio = clamp((event.x - TRACK_INSET) / trackWidth, 0, 1);
      const draggedValue = getSliderValue(ratio, range);
      thumbRatio.set(ratio);
      if (draggedValue === lastDraggedValue.get()) return;
      lastDraggedValue.set(draggedValue);
      scheduleOnRN(changeValue, draggedValue);
    })
    .onEnd(() => scheduleOnRN(setIsDragging, false));

  const tapGesture = Gesture.Tap().onStart((event) => {
    scheduleOnRN(changeValue, getSliderValue((event.x - TRACK_INSET) / trackWidth, range));
  });

  const fillStyle = useAnimatedStyle(() => ({ width: thumbRatio.get() * trackWidth }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbRatio.get() * trackWidth }],
  }));

  return (
    <View style={styles.slider}>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={adjustValue}
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={clamp(value, min, max)}
          aria-valuetext={formatValue(value)}
          style={styles.touchArea}
        >
          <View
            onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
            style={styles.track}
          >
            <Animated.View style={[styles.fill, fillStyle]}>
              <LinearGradient
                colors={[brandColors.orange, brandColors.yellow]}
                start={[0, 0]}
                end={[1, 0]}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
          <Animated.View style={[styles.halo, thumbStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.captions}>
        <AppText variant="caption" tone="muted">
          {formatValue(min)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {formatValue(max)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slider: { alignSelf: 'stretch' },
  touchArea: { height: HALO_SIZE, justifyContent: 'center' },
  track: {
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    height: 8,
    marginHorizontal: TRACK_INSET,
    overflow: 'hidden',
  },
  fill: { height: '100%' },
  halo: {
    ...getCircleStyle(HALO_SIZE),
    backgroundColor: getTintColor(colors.accent),
    left: TRACK_INSET - HALO_SIZE / 2,
    position: 'absolute',
  },
  thumb: {
    ...getCircleStyle(THUMB_SIZE),
    backgroundColor: colors.accent,
    borderColor: colors.accentIndicator,
    borderWidth: 1,
  },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
}));
