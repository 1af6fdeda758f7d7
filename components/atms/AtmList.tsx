import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconCircle, RowGroup, SectionHeader } from '@/components/common';
import { spacing } from '@/constants/layout';
import { MAX_ATM_DISTANCE_KM, type NearbyAtm } from '@/domain/atms/nearestAtms';
import { AtmRow } from './AtmRow';

/** Beyond this distance, the nearest ATM is probably in another town. */
const LOCAL_RADIUS_KM = 15;

export function AtmList({ atms }: { atms: NearbyAtm[] }): ReactElement {
  const { t } = useTranslation();
  const [nearestAtm] = atms;

  if (!nearestAtm) {
    return (
      <EmptyState
        title={t('atms.empty.title')}
        message={t('atms.empty.message', { distanceKm: MAX_ATM_DISTANCE_KM })}
        illustration={<IconCircle icon={MapPinOff} size={72} tone="muted" />}
      />
    );
  }

  const isFarAway = nearestAtm.distanceKm > LOCAL_RADIUS_KM;
  return (
    <View style={styles.list}>
      <SectionHeader variant="label" title={t(isFarAway ? 'atms.farAway' : 'atms.nearestFirst')} />
      <RowGroup variant="plain">
        {atms.map((atm) => (
          <AtmRow key={atm.id} atm={atm} isCityShown={isFarAway || atm.city !== nearestAtm.city} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs, paddingTop: spacing.xs } });
