import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales, textVariants } from '@/constants/fonts';
import type { StatusTone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useFontScale } from '@/hooks/common/useFontScale';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { statusIcons } from './statusIcons';

const ICON_SIZE = 16;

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
  const fontScale = useFontScale(maxFontScales.body);
  const isAlert = tone === 'negative';
  useAnnouncement(isAlert ? message : null);
  if (!message) return null;

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.row, align === 'center' && styles.centered, style]}
    >
      <View style={[styles.icon, { height: textVariants.label.lineHeight * fontScale }]}>
        <Icon
          icon={icon}
          size={ICON_SIZE * Math.min(fontScale, maxFontScales.heading)}
          tone={tone}
        />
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
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
