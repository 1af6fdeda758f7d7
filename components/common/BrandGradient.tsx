import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { brandColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { getCircleStyle } from './surfaceStyle';

const RING_RADII = [150, 108, 66];
const RING_CENTER_FROM_RIGHT = 76;

const gradientVariants = {
  brand: { colors: brandColors.gradient, ringOpacity: 0.17 },
  locked: { colors: brandColors.lockedGradient, ringOpacity: 0.025 },
};

interface BrandGradientProps extends ViewProps {
  /** Text takes the `onAccent` tone on `brand`, and `onInverse` on the grey `locked`. */
  variant?: keyof typeof gradientVariants;
}

/** The yellow hero surface with three rings at its bottom edge. */
export function BrandGradient({
  variant = 'brand',
  style,
  children,
  ...viewProps
}: BrandGradientProps): ReactElement {
  const { colors, ringOpacity } = gradientVariants[variant];

  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <LinearGradient
        colors={colors}
        locations={[0, 0.35, 1]}
        start={[0.15, -0.3]}
        end={[0.85, 1.3]}
        style={StyleSheet.absoluteFill}
      >
        {RING_RADII.map((radius) => (
          <View
            key={radius}
            style={[
              styles.ring,
              getCircleStyle(2 * radius),
              { bottom: -radius, opacity: ringOpacity, right: RING_CENTER_FROM_RIGHT - radius },
            ]}
          />
        ))}
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.hero, overflow: 'hidden', padding: spacing.xl },
  ring: { backgroundColor: brandColors.white, position: 'absolute' },
});
