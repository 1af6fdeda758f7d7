import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, EmptyState, MenuRow, RowGroup } from '@/components/common';
import type { CityOrigin } from '@/domain/atms/searchOrigin';

interface CitySuggestionsProps {
  cities: CityOrigin[];
  onSelect: (city: CityOrigin) => void;
}

export function CitySuggestions({ cities, onSelect }: CitySuggestionsProps): ReactElement {
  const { t } = useTranslation();

  if (cities.length === 0) {
    return (
      <EmptyState
        title={t('atms.noCity.title')}
        message={t('atms.noCity.message')}
        illustration={null}
        style={styles.aboveKeyboard}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {cities.map((city) => (
          <MenuRow
            key={city.cityLabel}
            icon={MapPin}
            title={city.cityLabel}
            onPress={() => onSelect(city)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="muted" align="center">
        {t('atms.cityDataCredit')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ aboveKeyboard: { flexGrow: 0 } });
