import { distanceBetween } from 'geofire-common';

/** Latitude and longitude in degrees. */
export interface Position {
  lat: number;
  lng: number;
}

interface RoundedDistance {
  value: number;
  unit: 'metres' | 'kilometres';
}

export function calculateDistanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Rounds for display: to 10 m below 1 km, to 0.1 km below 10 km, and otherwise to 1 km. */
export function roundDistance(distanceKm: number): RoundedDistance {
  const metres = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (metres < 1_000) return { value: metres, unit: 'metres' };
  return { value: Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)), unit: 'kilometres' };
}
