import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common';
import type { NotificationKind } from '@/domain/notifications/notification';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useToast } from '@/hooks/common/useToast';
import { iconByNotificationKind } from './NotificationIcon';

interface NotificationKindSwitchProps {
  kind: NotificationKind;
  mutedKinds: NotificationKind[];
}

export function NotificationKindSwitch({
  kind,
  mutedKinds,
}: NotificationKindSwitchProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const update = useUpdatePreferences({ onError: (errorMessage) => toast.error(errorMessage) });

  function savePreference(isOn: boolean): void {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    update.submit({ mutedNotificationKinds: isOn ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <SwitchRow
      icon={iconByNotificationKind[kind]}
      title={t(`notifications.settings.kinds.${kind}.title`)}
      subtitle={t(`notifications.settings.kinds.${kind}.hint`)}
      isOn={!mutedKinds.includes(kind)}
      onChange={savePreference}
      isPending={update.isPending}
      isDisabled={update.disabledReason !== null}
    />
  );
}
