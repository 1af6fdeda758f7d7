import { selectNearestAtms, type NearbyAtm } from './nearestAtms';
import { calculateDistanceKm } from './position';
import type { SearchOrigin } from './searchOrigin';

const MAX_SAVED_SEARCH_COUNT = 5;
/** Searches closer together than this list nearly the same ATMs, so only the later one is kept. */
const SAME_ORIGIN_RADIUS_KM = 0.5;
/** From farther away than this, a saved search says nothing about the nearest ATMs. */
const REUSE_RADIUS_KM = 25;

export interface AtmSearch {
  origin: SearchOrigin;
  atms: NearbyAtm[];
  searchedAt: Date;
}

/** Returns the searches to keep for offline use, latest first. */
export function addSavedSearch(savedSearches: AtmSearch[], search: AtmSearch): AtmSearch[] {
  const otherSearches = savedSearches.filter(
    ({ origin }) => calculateDistanceKm(origin, search.origin) > SAME_ORIGIN_RADIUS_KM,
  );
  return [search, ...otherSearches].slice(0, MAX_SAVED_SEARCH_COUNT);
}

/** Answers a search from those saved near `origin`, or returns null if there are none. */
export function searchSavedAtms(
  savedSearches: AtmSearch[],
  origin: SearchOrigin,
): AtmSearch | null {
  const nearbySearches = savedSearches.filter(
    (search) => calculateDistanceKm(origin, search.origin) <= REUSE_RADIUS_KM,
  );
  const [latestSearch] = nearbySearches;
  if (!latestSearch) return null;

  const savedAtms = nearbySearches.flatMap(({ atms }) => atms);
  return {
    origin,
    atms: selectNearestAtms(origin, savedAtms),
    searchedAt: latestSearch.searchedAt,
  };
}
