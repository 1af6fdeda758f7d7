import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { radii, sizes, spacing } from '@/constants/layout';

export function GetPaySkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={160} />
      <Skeleton width={200} height={60} radius={radii.field} />
      <Skeleton height={8} style={styles.slider} />
      <Skeleton height={sizes.touchTarget} />
      <Skeleton height={184} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  slider: { marginVertical: spacing.xxxl },
});
