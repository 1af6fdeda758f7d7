import { Easing } from 'react-native-reanimated';

export const durationsMs = { fast: 150, medium: 250, slow: 350 } as const;

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which jumps to the end value when Reduce Motion is on. */
export const timings = {
  fast: { duration: durationsMs.fast, easing },
  medium: { duration: durationsMs.medium, easing },
  slow: { duration: durationsMs.slow, easing },
} as const;
