import { router } from 'expo-router';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Screen, ScreenHeader, SkeletonRows } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { InboxList } from '@/components/notifications/InboxList';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import { useInbox } from '@/hooks/notifications/useInbox';

export default function InboxRoute(): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  const settingsButton = (
    <IconButton
      icon={Settings2}
      label={t('notifications.settings.title')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} right={settingsButton} />}
      isScrollable={false}
    >
      {inbox.data && <OfflineBanner updatedAt={inbox.updatedAt} style={styles.inset} />}
      <QueryView
        fillsScreen
        result={inbox}
        skeleton={<SkeletonRows rowCount={7} hasAmounts={false} style={styles.inset} />}
      >
        {(list) => <InboxList list={list} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
