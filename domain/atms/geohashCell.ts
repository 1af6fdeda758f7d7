import { geohashForLocation, geohashQuery, type GeohashRange } from 'geofire-common';
import { calculateDistanceKm, type Position } from './position';

/** A node of the geohash quadtree: a rectangle whose positions share `2 × depth` leading bits. */
export interface GeohashCell {
  south: number;
  north: number;
  west: number;
  east: number;
  depth: number;
}

export const ROOT_CELL: GeohashCell = { south: -90, north: 90, west: -180, east: 180, depth: 0 };

const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_LATITUDE_DEGREE = 111;

function getCenter({ south, north, west, east }: GeohashCell): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getCellHeightKm({ south, north }: GeohashCell): number {
  return (north - south) * KM_PER_LATITUDE_DEGREE;
}

/** Returns the four quadrants of `cell`. */
export function splitCell(cell: GeohashCell): GeohashCell[] {
  const { lat, lng } = getCenter(cell);
  const child = { ...cell, depth: cell.depth + 1 };
  return [
    { ...child, north: lat, east: lng },
    { ...child, north: lat, west: lng },
    { ...child, south: lat, east: lng },
    { ...child, south: lat, west: lng },
  ];
}

/** Returns the geohashes inside `cell`, as an inclusive start and an exclusive end. */
export function getGeohashRange(cell: GeohashCell): GeohashRange {
  const { lat, lng } = getCenter(cell);
  return geohashQuery(geohashForLocation([lat, lng]), 2 * cell.depth);
}

/** Returns the distance from `origin` to the nearest point of `cell`, which is 0 inside it. */
export function calculateCellDistanceKm(origin: Position, cell: GeohashCell): number {
  const lng = Math.min(Math.max(origin.lng, cell.west), cell.east);
  // Meridians converge, so the nearest point of another meridian is closer to the pole than `origin`.
  const nearestLat =
    Math.atan2(
      Math.tan(origin.lat * RADIANS_PER_DEGREE),
      Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  const lat = Math.min(Math.max(nearestLat, cell.south), cell.north);
  return calculateDistanceKm(origin, { lat, lng });
}
