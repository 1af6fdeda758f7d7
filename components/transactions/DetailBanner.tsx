import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/common';
import { radii, spacing } from '@/constants/layout';

/** A banner that, in every variant, has the shape of the panels around it. */
export function DetailBanner(props: Omit<ComponentProps<typeof Banner>, 'style'>): ReactElement {
  return <Banner {...props} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.panel,
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.md,
  },
});
