import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AtmResults } from '@/components/atms/AtmResults';
import { CitySuggestions } from '@/components/atms/CitySuggestions';
import { OriginBanner } from '@/components/atms/OriginBanner';
import { PositionPrompt } from '@/components/atms/PositionPrompt';
import { IconButton, Screen, ScreenHeader, SearchField } from '@/components/common';
import { searchCityOrigins } from '@/domain/atms/searchOrigin';
import { useSearchOrigin } from '@/hooks/atms/useSearchOrigin';

export default function AtmsRoute(): ReactElement {
  const { t } = useTranslation();
  const { origin, positionStatus, cityQuery, changeCityQuery, selectCity, selectDevicePosition } =
    useSearchOrigin();
  const cities = searchCityOrigins(cityQuery ?? '');

  function selectFirstCity(): void {
    if (cities[0]) selectCity(cities[0]);
  }

  function renderContent(): ReactElement {
    if (cityQuery?.trim()) return <CitySuggestions cities={cities} onSelect={selectCity} />;
    if (!origin) {
      return <PositionPrompt status={positionStatus} onRequestPosition={selectDevicePosition} />;
    }
    return (
      <>
        <OriginBanner
          origin={origin}
          positionStatus={positionStatus}
          onRequestPosition={selectDevicePosition}
        />
        <AtmResults origin={origin} />
      </>
    );
  }

  const refreshButton = positionStatus === 'located' && (
    <IconButton
      icon={LocateFixed}
      label={t('atms.refreshPosition')}
      onPress={selectDevicePosition}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('atms.title')} right={refreshButton} />}>
      <SearchField
        label={t('atms.searchLabel')}
        value={cityQuery ?? origin?.cityLabel ?? ''}
        onChangeText={changeCityQuery}
        onSubmitEditing={selectFirstCity}
        autoCapitalize="words"
        textContentType="addressCity"
        selectTextOnFocus
      />
      {renderContent()}
    </Screen>
  );
}
