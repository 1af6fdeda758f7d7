import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, InlineMessage, TextLink } from '@/components/common';
import { spacing } from '@/constants/layout';
import type { ChatEntry } from '@/domain/support/chatTimeline';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useChatActions } from '@/hooks/support/useSupportChat';
import { removeOutgoingMessages } from '@/stores/supportStore';

/** The state of a member's message. "Sent" is shown only at the end of the thread. */
export function DeliveryStatus({ entry }: { entry: ChatEntry }): ReactElement | null {
  const { t } = useTranslation();
  const { retryMessage } = useChatActions();
  const isOffline = useIsOffline();

  if (entry.status === 'failed') {
    return (
      <View style={styles.status}>
        <InlineMessage message={t('support.chat.failed')} />
        <View style={styles.actions}>
          <TextLink
            label={t('support.chat.discard')}
            tone="muted"
            onPress={() => removeOutgoingMessages([entry.id])}
          />
          <TextLink
            label={t('common.retry')}
            isDisabled={isOffline}
            onPress={() => retryMessage(entry)}
          />
        </View>
      </View>
    );
  }
  if (entry.status === 'sent' && !entry.isLatest) return null;

  return (
    <View style={styles.status}>
      <AppText aria-live="polite" variant="caption" tone="muted">
        {t(`support.chat.${entry.status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.lg, flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
  status: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingRight: spacing.xs,
  },
});
