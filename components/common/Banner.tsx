import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { statusIcons } from './statusIcons';
import { getSurfaceStyle } from './surfaceStyle';
import { TextLink, type Action } from './TextLink';

const bannerVariants = {
  info: { tone: 'muted', defaultIcon: statusIcons.muted, isAlert: false },
  accent: { tone: 'accent', defaultIcon: statusIcons.accent, isAlert: false },
  positive: { tone: 'positive', defaultIcon: statusIcons.positive, isAlert: false },
  offline: { tone: 'warning', defaultIcon: WifiOff, isAlert: true },
  warning: { tone: 'warning', defaultIcon: statusIcons.warning, isAlert: true },
  negative: { tone: 'negative', defaultIcon: statusIcons.negative, isAlert: true },
} as const;

interface BannerProps {
  variant?: keyof typeof bannerVariants;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** A boxed notice; the `offline`, `warning` and `negative` variants are announced. */
export function Banner({
  variant = 'info',
  title,
  message,
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { tone, defaultIcon, isAlert } = bannerVariants[variant];
  useAnnouncement(isAlert ? (title ?? message) : null);

  return (
    <View style={[styles.banner, styles[variant], style]}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        style={[styles.content, hasLargeText && styles.fullWidth]}
      >
        <View style={hasLargeText && styles.firstLineIcon}>
          <Icon icon={icon ?? defaultIcon} tone={tone} />
        </View>
        <View style={styles.text}>
          {title ? (
            <AppText variant={variant === 'accent' ? 'body' : 'label'} weight="medium">
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="caption" tone="muted">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radii.banner,
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  // The action wraps under the text when it would leave less than `flexBasis`.
  content: {
    alignItems: 'center',
    flexBasis: 180,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  firstLineIcon: { alignSelf: 'flex-start', paddingTop: 6 },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1, gap: 1 },
  // The link's touch target extends into the banner's padding.
  action: { alignItems: 'flex-end', marginVertical: -6 },
  info: { ...getSurfaceStyle(colors), paddingHorizontal: spacing.lg - sizes.border },
  accent: {
    backgroundColor: colors.accentTint,
    paddingVertical: spacing.md,
  },
  positive: { backgroundColor: colors.positiveTint },
  offline: { backgroundColor: colors.elevatedSurface },
  warning: { backgroundColor: colors.warningTint },
  negative: { backgroundColor: colors.negativeTint },
}));
