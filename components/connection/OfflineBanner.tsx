import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/common';
import { getLocalDate } from '@/domain/calendar';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsOffline } from '@/hooks/connection/useIsOffline';

interface OfflineBannerProps {
  /** When the server last confirmed the data on the screen. */
  updatedAt?: Date;
  /** What the member cannot do on this screen until they reconnect. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing while online. */
export function OfflineBanner({
  updatedAt,
  message,
  style,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { today, formatTime, formatDate } = useFormatters();
  if (!useIsOffline()) return null;

  function formatUpdateTime(instant: Date): string {
    const date = getLocalDate(instant);
    const time = formatTime(instant);
    return date === today ? time : t('dates.dayAndTime', { day: formatDate(date), time });
  }

  const title = updatedAt
    ? t('connection.offlineSince', { time: formatUpdateTime(updatedAt) })
    : t('connection.offline');
  return <Banner variant="offline" title={title} message={message} style={style} />;
}
