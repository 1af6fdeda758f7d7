import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common';
import { spacing } from '@/constants/layout';
import { getLocalDate } from '@/domain/calendar';
import type { ChatEntry } from '@/domain/support/chatTimeline';
import { useFormatters } from '@/hooks/common/useFormatters';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { DeliveryStatus } from './DeliveryStatus';

const BUBBLE_RADIUS = 20;
const SENDER_CORNER_RADIUS = 6;

export function ChatEntryRow({ entry }: { entry: ChatEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { body, fromAgent, sentAt, startsDay, startsGroup } = entry;
  const hasFailed = entry.status === 'failed';
  const time = formatTime(sentAt);

  return (
    <View style={[styles.entry, startsGroup && styles.groupStart]}>
      {startsDay && (
        <AppText role="heading" variant="caption" tone="muted" align="center">
          {formatRelativeDate(getLocalDate(sentAt), 'weekdayMonthDay')}
        </AppText>
      )}
      {fromAgent && startsGroup && (
        <AppText aria-hidden variant="caption" tone="muted" style={styles.sender}>
          {t('support.chat.agentHeading', { time })}
        </AppText>
      )}
      <View
        accessible
        aria-label={t(fromAgent ? 'support.chat.agentMessage' : 'support.chat.memberMessage', {
          time,
          body,
        })}
        style={[
          styles.bubble,
          fromAgent ? styles.agentBubble : styles.memberBubble,
          hasFailed && styles.failedBubble,
        ]}
      >
        <AppText selectable variant="detail" tone={fromAgent || hasFailed ? 'default' : 'onAccent'}>
          {body}
        </AppText>
      </View>
      {!fromAgent && <DeliveryStatus entry={entry} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { gap: 6, paddingTop: spacing.sm },
  groupStart: { paddingTop: spacing.lg },
  sender: { paddingLeft: spacing.xs },
  bubble: {
    borderRadius: BUBBLE_RADIUS,
    maxWidth: '80%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  agentBubble: {
    alignSelf: 'flex-start',
    backgroundColor: colors.elevatedSurface,
    borderBottomLeftRadius: SENDER_CORNER_RADIUS,
  },
  memberBubble: {
    alignSelf: 'flex-end',
    backgroundColor: colors.accent,
    borderBottomRightRadius: SENDER_CORNER_RADIUS,
  },
  failedBubble: { backgroundColor: colors.negativeTint },
}));
