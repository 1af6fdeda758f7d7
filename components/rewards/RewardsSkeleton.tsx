import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useOfferColumnCount } from '@/hooks/rewards/useOfferColumnCount';

const TILE_COUNT = 6;

export function RewardsSkeleton(): ReactElement {
  const tileWidth = useOfferColumnCount() === 1 ? '100%' : '40%';

  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={148} style={styles.panel} />
      <Skeleton width={130} height={18} />
      <Skeleton width="75%" height={12} />
      <View style={styles.grid}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} width={tileWidth} height={116} style={styles.tile} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  panel: { marginBottom: spacing.md, marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1 },
});
