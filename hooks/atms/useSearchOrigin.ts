import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { SearchOrigin } from '@/domain/atms/searchOrigin';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useDevicePosition, type PositionStatus } from './useDevicePosition';
import { useSavedSearches } from './useSavedSearches';

interface SearchOriginState {
  /** Null until there is a position or a city to search from. */
  origin: SearchOrigin | null;
  positionStatus: PositionStatus;
  /** The text that the member is typing in the city field, or null if they are not. */
  cityQuery: string | null;
  changeCityQuery: (text: string) => void;
  selectCity: (city: SearchOrigin) => void;
  selectDevicePosition: () => void;
}

/** Chooses where to search from: the selected city, else the phone's position, else the last search. */
export function useSearchOrigin(): SearchOriginState {
  const { status: positionStatus, position, requestPosition } = useDevicePosition();
  const isOffline = useIsOffline();
  const lastOrigin = useSavedSearches().savedSearches[0]?.origin ?? null;
  const [selectedCity, setSelectedCity] = useState<SearchOrigin | null>(null);
  const [cityQuery, setCityQuery] = useState<string | null>(null);

  function getOrigin(): SearchOrigin | null {
    if (selectedCity) return selectedCity;
    if (position) return { ...position, cityLabel: null };
    if (isOffline) return lastOrigin;
    if (positionStatus === 'locating' || cityQuery !== null) return null;
    return lastOrigin?.cityLabel ? lastOrigin : null;
  }

  return {
    origin: getOrigin(),
    positionStatus,
    cityQuery,
    changeCityQuery(text) {
      setCityQuery(text);
      setSelectedCity(null);
    },
    selectCity(city) {
      Keyboard.dismiss();
      setCityQuery(null);
      setSelectedCity(city);
    },
    selectDevicePosition() {
      setCityQuery(null);
      setSelectedCity(null);
      requestPosition();
    },
  };
}
