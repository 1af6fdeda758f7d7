import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader variant="label" title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginTop: spacing.xs } });
