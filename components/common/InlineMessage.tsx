import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { StatusTone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { statusIcons } from './statusIcons';

interface InlineMessageProps {
  /** Nothing is drawn while this is empty. */
  message: string | null | undefined;
  tone?: StatusTone;
  icon?: LucideIcon;
  align?: 'left' | 'center';
  style?: StyleProp<ViewStyle>;
}

/** A line with an icon; with the default `negative` tone it is an alert and is announced. */
export function InlineMessage({
  message,
  tone = 'negative',
  icon = statusIcons[tone],
  align = 'left',
  style,
}: InlineMessageProps): ReactElement | null {
  const isAlert = tone === 'negative';
  useAnnouncement(isAlert ? message : null);
  if (!message) return null;

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.row, align === 'center' && styles.centered, style]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <AppText variant="label" tone={tone} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  centered: { justifyContent: 'center' },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
