import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const TITLE_WIDTHS = ['68%', '50%', '76%'] as const;

interface SkeletonRowsProps {
  rowCount?: number;
  hasAmounts?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows({
  rowCount = 5,
  hasAmounts = true,
  style,
}: SkeletonRowsProps): ReactElement {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
          <View style={styles.text}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width={80} height={10} />
          </View>
          {hasAmounts && <Skeleton width={60} />}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, height: sizes.listRow },
  text: { flex: 1, gap: spacing.sm },
});
