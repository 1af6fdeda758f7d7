import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { getToneTint, type StatusTone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useTheme } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  /** Announces `label` when it appears or changes. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted status pill, centred in its parent unless `style` sets `alignSelf`. */
export function Badge({
  label,
  tone = 'muted',
  icon,
  isAlert = false,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? label : null);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.badge, { backgroundColor: getToneTint(colors, tone) }, style]}
    >
      {icon && <Icon icon={icon} size={14} tone={tone} />}
      <AppText variant="caption" weight="medium" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radii.field,
    flexDirection: 'row',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
