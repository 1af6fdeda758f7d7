import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, getCircleStyle, PressableScale } from '@/components/common';
import { maxFontScales, textVariants } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import type { MemberNotification } from '@/domain/notifications/notification';
import { getNotificationPath } from '@/domain/notifications/notificationPath';
import { useFontScale } from '@/hooks/common/useFontScale';
import { useFormatters } from '@/hooks/common/useFormatters';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useMarkRead } from '@/hooks/notifications/useInbox';
import { useNotificationText } from '@/hooks/notifications/useNotificationText';
import { navigateToPath } from '@/services/navigateToPath';
import { NotificationIcon } from './NotificationIcon';

export function InboxRow({ notification }: { notification: MemberNotification }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const getNotificationText = useNotificationText();
  const titleLineHeight = textVariants.body.lineHeight * useFontScale(maxFontScales.body);
  const markRead = useMarkRead();

  const { id, event, createdAt, readAt } = notification;
  const { title, body } = getNotificationText(event);
  const time = formatTime(createdAt);
  const isUnread = readAt === null;

  function openNotification(): void {
    if (isUnread) markRead([id]);
    navigateToPath(getNotificationPath(event));
  }

  return (
    <PressableScale
      aria-label={[isUnread && t('notifications.inbox.unread'), title, body, time]
        .filter(Boolean)
        .join(', ')}
      onPress={openNotification}
      pressedScale={0.99}
      style={styles.row}
    >
      <NotificationIcon event={event} />
      <View style={styles.text}>
        <AppText weight={isUnread ? 'semibold' : 'regular'}>{title}</AppText>
        <AppText variant="label" tone="muted">
          {body}
        </AppText>
        <AppText variant="caption" tone={isUnread ? 'accent' : 'muted'}>
          {time}
        </AppText>
      </View>
      <View style={[styles.dotLine, { height: titleLineHeight }]}>
        <View style={[styles.dot, isUnread && styles.unreadDot]} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1, gap: spacing.xxs, paddingTop: spacing.xxs },
  dotLine: { justifyContent: 'center', marginTop: spacing.xxs },
  dot: getCircleStyle(8),
  unreadDot: { backgroundColor: colors.accentIndicator },
}));
