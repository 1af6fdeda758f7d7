import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader, Skeleton, SkeletonGroup } from '@/components/common';
import { sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';

const NAME_WIDTHS = ['70%', '85%', '60%', '75%', '55%', '80%'] as const;

/** `title` says what the member is waiting for. */
export function AtmListSkeleton({ title }: { title: string }): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View>
      <SectionHeader variant="label" title={title} style={styles.title} />
      <SkeletonGroup>
        {NAME_WIDTHS.map((nameWidth) => (
          <View key={nameWidth} style={styles.row}>
            {!hasLargeText && <Skeleton width={48} />}
            <View style={styles.text}>
              <Skeleton width={nameWidth} />
              <Skeleton width="50%" height={10} />
            </View>
            <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xl, height: 73 },
  text: { flex: 1, gap: spacing.sm },
});
