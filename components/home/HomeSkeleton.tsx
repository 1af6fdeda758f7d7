import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonRows } from '@/components/common';
import { radii, spacing } from '@/constants/layout';

export function HomeSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <View style={styles.balance}>
        <Skeleton width={110} />
        <Skeleton width={180} height={44} radius={radii.field} />
      </View>
      <Skeleton height={152} radius={radii.hero} />
      <View style={styles.actions}>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} width={58} height={58} radius={radii.pill} />
        ))}
      </View>
      <SkeletonRows rowCount={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.panel, paddingTop: spacing.md },
  balance: { gap: 10 },
  actions: { flexDirection: 'row', justifyContent: 'space-around', paddingBottom: spacing.xxl },
});
