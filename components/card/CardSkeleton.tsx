import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/common';
import { spacing } from '@/constants/layout';
import { CARD_ASPECT_RATIO } from './cardLayout';

export function CardSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <View style={styles.card}>
        <Skeleton style={styles.cardFill} />
      </View>
      <Skeleton width={80} height={24} />
      <Skeleton height={248} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center', gap: spacing.md },
  card: { aspectRatio: CARD_ASPECT_RATIO, width: '100%' },
  cardFill: { height: '100%' },
});
