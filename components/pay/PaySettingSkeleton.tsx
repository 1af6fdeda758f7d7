import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/constants/layout';

export function PaySettingSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={100} />
      <Skeleton height={60} />
      <Skeleton height={180} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, paddingTop: spacing.md } });
