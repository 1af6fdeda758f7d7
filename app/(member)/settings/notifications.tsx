import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, ScreenHeader, SkeletonRows } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { AlertPermissionBanner } from '@/components/notifications/AlertPermissionBanner';
import { NotificationSwitches } from '@/components/notifications/NotificationSwitches';
import { QueryView } from '@/components/queries/QueryView';
import { spacing } from '@/constants/layout';
import { useMember } from '@/hooks/account/useAccount';

export default function NotificationSettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();

  // The banner is the reason for every disabled switch, so it does not scroll away.
  const header = (
    <>
      <ScreenHeader title={t('notifications.settings.title')} />
      {member.data && (
        <OfflineBanner message={t('notifications.settings.offline')} style={styles.banner} />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <AlertPermissionBanner isEarlierDenialShown />
      <QueryView result={member} skeleton={<SkeletonRows rowCount={7} />}>
        {({ preferences }) => (
          <NotificationSwitches mutedKinds={preferences.mutedNotificationKinds} />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
