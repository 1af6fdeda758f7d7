import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { brandColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { timings } from '@/constants/motion';
import { useTheme } from '@/hooks/common/useTheme';
import { getCircleStyle } from './surfaceStyle';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchTrackProps {
  isOn: boolean;
  isDisabled: boolean;
  isPending: boolean;
}

/** The drawing of a switch; `SwitchRow` adds the behaviour. */
export function SwitchTrack({ isOn, isDisabled, isPending }: SwitchTrackProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.accent : colors.strongTrack;
  const thumbColor = isOn ? colors.onAccent : brandColors.white;
  const spinnerColor = isOn ? colors.accent : brandColors.black;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, timings.fast),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.fast) }],
  }));

  return (
    <Animated.View style={[styles.track, isDisabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}>
        {isPending && <ActivityIndicator aria-hidden color={spinnerColor} />}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, padding: TRACK_PADDING, width: TRACK_WIDTH },
  thumb: getCircleStyle(THUMB_SIZE),
  disabled: { opacity: 0.45 },
});
