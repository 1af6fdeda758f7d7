import { searchCities } from './cities';
import type { Position } from './position';

/** The position from which the distances of an ATM search are measured. */
export interface SearchOrigin extends Position {
  /** Such as "Montréal, QC", or null for the phone's position. */
  cityLabel: string | null;
}

export interface CityOrigin extends SearchOrigin {
  cityLabel: string;
}

export function searchCityOrigins(query: string): CityOrigin[] {
  return searchCities(query).map(({ name, province, lat, lng }) => ({
    lat,
    lng,
    cityLabel: `${name}, ${province}`,
  }));
}
