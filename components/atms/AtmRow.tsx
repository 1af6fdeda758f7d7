import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import {
  AppText,
  getCircleStyle,
  getSurfaceStyle,
  Icon,
  PressableScale,
  RowText,
} from '@/components/common';
import { sizes, spacing } from '@/constants/layout';
import type { NearbyAtm } from '@/domain/atms/nearestAtms';
import { roundDistance } from '@/domain/atms/position';
import { useHasLargeText } from '@/hooks/common/useHasLargeText';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useToast } from '@/hooks/common/useToast';
import { buildMapsLink } from '@/services/device/mapsLink';

interface AtmRowProps {
  atm: NearbyAtm;
  isCityShown: boolean;
}

/** An ATM and its distance. Pressing anywhere on it opens directions. */
export function AtmRow({ atm, isCityShown }: AtmRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const hasLargeText = useHasLargeText();
  const { value, unit } = roundDistance(atm.distanceKm);
  const distance = t(`atms.distance.${unit}`, { value });
  const address = isCityShown ? `${atm.address}, ${atm.city}` : atm.address;

  function openDirections(): void {
    Linking.openURL(buildMapsLink(atm)).catch(() => toast.error(t('atms.directionsFailed')));
  }

  return (
    <PressableScale
      role="link"
      aria-label={t('atms.directions', { name: atm.name, address, distance })}
      onPress={openDirections}
      pressedScale={0.99}
      style={styles.row}
    >
      <AppText
        variant="detail"
        weight="semibold"
        tone="accent"
        style={hasLargeText ? styles.distanceLine : styles.distanceColumn}
      >
        {distance}
      </AppText>
      <RowText title={atm.name} subtitle={address} />
      <View style={styles.directionsIcon}>
        <Icon icon={Navigation} size={18} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 14,
  },
  distanceColumn: { minWidth: 56 },
  distanceLine: { width: '100%' },
  directionsIcon: { ...getCircleStyle(sizes.touchTarget), ...getSurfaceStyle(colors) },
}));
