import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { SearchOrigin } from '@/domain/atms/searchOrigin';
import type { PositionStatus } from '@/hooks/atms/useDevicePosition';

interface OriginBannerProps {
  origin: SearchOrigin;
  positionStatus: PositionStatus;
  onRequestPosition: () => void;
}

/** Says where distances are measured from, unless that is the phone's current position. */
export function OriginBanner({
  origin,
  positionStatus,
  onRequestPosition,
}: OriginBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (origin.cityLabel === null && positionStatus === 'located') return null;

  const isLocationOff = positionStatus === 'undetermined' || positionStatus === 'denied';
  const cityMessage = t(isLocationOff ? 'atms.origin.cityWithLocationOff' : 'atms.origin.city');

  return (
    <Banner
      icon={isLocationOff ? LocateOff : MapPin}
      title={positionStatus === 'unavailable' ? t('atms.prompt.unavailable.title') : undefined}
      message={origin.cityLabel === null ? t('atms.origin.lastPosition') : cityMessage}
      action={{
        label: t(isLocationOff ? 'atms.origin.turnOn' : 'atms.origin.nearMe'),
        onPress: onRequestPosition,
      }}
    />
  );
}
