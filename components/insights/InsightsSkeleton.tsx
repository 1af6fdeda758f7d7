import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCircleStyle, Skeleton, SkeletonRows } from '@/components/common';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { RING_SIZE, STROKE_WIDTH } from './ringGeometry';

export function InsightsSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <>
      <View aria-hidden style={styles.chart}>
        <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.pill} />
        <View style={styles.ringInterior} />
        <Skeleton width={220} height={24} />
        <Skeleton width={150} height={12} />
      </View>
      <SkeletonRows rowCount={4} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { alignItems: 'center', gap: spacing.md },
  ringInterior: {
    ...getCircleStyle(RING_SIZE - 2 * STROKE_WIDTH),
    backgroundColor: colors.background,
    position: 'absolute',
    top: STROKE_WIDTH,
  },
}));
