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
import { maxFontScales } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';
import type { NearbyAtm } from '@/domain/atms/nearestAtms';
import { roundDistance } from '@/domain/atms/position';
import { useFontScale } from '@/hooks/common/useFontScale';
import { createThemedStyles } from '@/hooks/common/useTheme';
import { useToast } from '@/hooks/common/useToast';
import { buildMapsLink } from '@/services/device/mapsLink';

const MIN_DISTANCE_WIDTH = 56;

interface AtmRowProps {
  atm: NearbyAtm;
  isCityShown: boolean;
}

/** An ATM and its distance. Pressing anywhere on it opens directions. */
export function AtmRow({ atm, isCityShown }: AtmRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const distanceFontScale = useFontScale(maxFontScales.heading);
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
        maxFontSizeMultiplier={maxFontScales.heading}
        style={{ minWidth: MIN_DISTANCE_WIDTH * distanceFontScale }}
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
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  directionsIcon: { ...getCircleStyle(sizes.touchTarget), ...getSurfaceStyle(colors) },
}));
