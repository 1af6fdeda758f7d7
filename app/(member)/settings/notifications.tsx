import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, SkeletonRows } from '@/components/common';
import { OfflineBanner } from '@/components/connection/OfflineBanner';
import { AlertPermissionBanner } from '@/components/notifications/AlertPermissionBanner';
import { NotificationSwitches } from '@/components/notifications/NotificationSwitches';
import { QueryView } from '@/components/queries/QueryView';
import { useMember } from '@/hooks/account/useAccount';

export default function NotificationSettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();

  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      {member.data && <OfflineBanner message={t('notifications.settings.offline')} />}
      <AlertPermissionBanner isEarlierDenialShown />
      <QueryView result={member} skeleton={<SkeletonRows rowCount={7} />}>
        {({ preferences }) => (
          <NotificationSwitches mutedKinds={preferences.mutedNotificationKinds} />
        )}
      </QueryView>
    </Screen>
  );
}
