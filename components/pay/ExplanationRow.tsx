import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle } from '@/components/common';
import { spacing } from '@/constants/layout';

interface ExplanationRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function ExplanationRow({ icon, title, message }: ExplanationRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="label" tone="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
});
