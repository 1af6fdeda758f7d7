import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { brandColors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { timings } from '@/constants/motion';
import { useTheme } from '@/hooks/common/useTheme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchTrackProps {
  isOn: boolean;
  isDisabled: boolean;
}

/** The drawing of a switch; `SwitchRow` adds the behaviour. */
export function SwitchTrack({ isOn, isDisabled }: SwitchTrackProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.accent : colors.strongTrack;
  const thumbColor = isOn ? colors.onAccent : brandColors.white;
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(trackColor, timings.fast),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.fast) }],
  }));

  return (
    <Animated.View style={[styles.track, isDisabled && styles.disabled, trackStyle]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, padding: TRACK_PADDING, width: TRACK_WIDTH },
  thumb: { borderRadius: radii.pill, height: THUMB_SIZE, width: THUMB_SIZE },
  disabled: { opacity: 0.45 },
});
