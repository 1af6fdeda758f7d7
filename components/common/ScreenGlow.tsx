import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/common/useTheme';

export function ScreenGlow(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 80 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={40} cy={0} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.glow} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={80} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { height: 300, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
});
