import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { radii, spacing } from '@/constants/layout';

export function TransferSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={72} height={72} radius={radii.pill} />
      <Skeleton width={170} height={48} />
      <Skeleton width={140} height={18} style={styles.caption} />
      <Skeleton height={180} />
      <Skeleton height={136} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: spacing.md },
  caption: { marginBottom: spacing.md },
});
