import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/common';
import { useGateways } from '@/hooks/common/useGateways';
import { usePermission } from '@/hooks/common/usePermission';
import { isPermissionDenied } from '@/services/device/permissions';

interface AlertPermissionBannerProps {
  /** What the member gains on this screen by allowing alerts. */
  title?: string;
  /** Without it, a denial is shown only as the result of a press on this banner. */
  isEarlierDenialShown?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Offers alerts in context. The system prompt appears only after a press, never at launch. */
export function AlertPermissionBanner({
  title,
  isEarlierDenialShown = false,
  style,
}: AlertPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { state, requestAccess } = usePermission(useGateways().notificationPresenter);
  const [hasRequested, setHasRequested] = useState(false);
  const action = {
    label: state === 'blocked' ? t('common.openSettings') : t('notifications.permission.ask'),
    onPress(): void {
      setHasRequested(true);
      void requestAccess();
    },
  };

  if (state === 'undetermined') {
    return (
      <Banner
        icon={BellRing}
        title={title ?? t('notifications.permission.askTitle')}
        message={t('notifications.permission.askMessage')}
        action={action}
        style={style}
      />
    );
  }
  const isDenied = isPermissionDenied(state);
  const isDenialShown = isDenied && (hasRequested || isEarlierDenialShown);
  if (!isDenialShown) return null;

  return (
    <Banner
      variant="warning"
      icon={BellOff}
      title={t('notifications.permission.deniedTitle')}
      message={t('notifications.permission.deniedMessage')}
      action={action}
      style={style}
    />
  );
}
