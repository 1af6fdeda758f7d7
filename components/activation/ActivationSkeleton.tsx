import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/constants/layout';

export function ActivationSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={200} height={24} />
      <Skeleton width={260} />
      <Skeleton width={260} height={260} style={styles.viewfinder} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xxxl },
  viewfinder: { marginTop: spacing.xxxl },
});
