import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ScreenHeader, SegmentedControl } from '@/components/common';
import { spacing } from '@/constants/layout';
import { useSupportPhone } from '@/hooks/support/useSupportPhone';
import { useUnreadReplyCount } from '@/hooks/support/useUnreadReplies';

export function HelpHeader({ tab }: { tab: 'chat' | 'email' }): ReactElement {
  const { t } = useTranslation();
  const { callLabel, callSupport } = useSupportPhone();
  const replyCount = useUnreadReplyCount();
  const chatLabel =
    tab === 'email' && replyCount > 0
      ? t('support.tabs.unreadChat', { replyCount })
      : t('support.tabs.chat');

  return (
    <>
      <ScreenHeader
        title={t('support.title')}
        right={<IconButton icon={Phone} label={callLabel} onPress={callSupport} />}
      />
      <SegmentedControl
        options={[
          { value: 'chat', label: chatLabel },
          { value: 'email', label: t('support.tabs.email') },
        ]}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
        style={styles.tabs}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.sm, marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
