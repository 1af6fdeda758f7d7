import type { GeohashRange } from 'geofire-common';
import type { Atm } from './atm';
import {
  calculateCellDistanceKm,
  getCellHeightKm,
  getGeohashRange,
  ROOT_CELL,
  splitCell,
  type GeohashCell,
} from './geohashCell';
import { calculateDistanceKm, type Position } from './position';

export const MAX_ATM_DISTANCE_KM = 1_000;
const MAX_RESULT_COUNT = 10;
/** An ATM this much farther than the nearest one is not a useful alternative to it. */
const MAX_EXTRA_DISTANCE_KM = 25;

const QUERY_LIMIT = MAX_RESULT_COUNT;
const PARALLEL_QUERY_COUNT = 16;
/** About a city block, so that the first round of queries often suffices downtown. */
const ORIGIN_CELL_HEIGHT_KM = 0.2;
const MAX_HEIGHT_TO_DISTANCE_RATIO = 4;
/** ATMs in a smaller cell are at one site, so any `QUERY_LIMIT` of them are as near as the rest. */
const MIN_CELL_HEIGHT_KM = 0.01;

export interface NearbyAtm extends Atm {
  distanceKm: number;
}

/** Returns at most `maxCount` of the ATMs whose geohash is in `range`. */
type ListAtmsInRange = (range: GeohashRange, maxCount: number) => Promise<Atm[]>;

/** Returns the distance beyond which no ATM can join `sortedAtms` in the result. */
function getSearchRadiusKm(sortedAtms: NearbyAtm[]): number {
  const nearestKm = sortedAtms[0]?.distanceKm ?? Infinity;
  const lastResultKm = sortedAtms[MAX_RESULT_COUNT - 1]?.distanceKm ?? Infinity;
  return Math.min(MAX_ATM_DISTANCE_KM, nearestKm + MAX_EXTRA_DISTANCE_KM, lastResultKm);
}

/** Returns the distinct `candidates` that belong in the result for `origin`, nearest first. */
export function selectNearestAtms(origin: Position, candidates: Atm[]): NearbyAtm[] {
  const atmById = new Map(candidates.map((atm) => [atm.id, atm]));
  const sortedAtms = [...atmById.values()]
    .map((atm) => ({ ...atm, distanceKm: calculateDistanceKm(origin, atm) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const radiusKm = getSearchRadiusKm(sortedAtms);
  return sortedAtms.filter(({ distanceKm }) => distanceKm <= radiusKm).slice(0, MAX_RESULT_COUNT);
}

/** Divides `cell` into cells that are smallest at `origin` and grow with their distance from it. */
function partitionCell(origin: Position, cell: GeohashCell): GeohashCell[] {
  const distanceKm = calculateCellDistanceKm(origin, cell);
  const maxHeightKm = Math.max(ORIGIN_CELL_HEIGHT_KM, MAX_HEIGHT_TO_DISTANCE_RATIO * distanceKm);
  if (getCellHeightKm(cell) <= maxHeightKm) return [cell];
  return splitCell(cell).flatMap((quadrant) => partitionCell(origin, quadrant));
}

/** Returns the `cells` that reach within `radiusKm` of `origin`, nearest first. */
function selectCellsInRadius(
  origin: Position,
  cells: GeohashCell[],
  radiusKm: number,
): GeohashCell[] {
  return cells
    .map((cell) => ({ cell, distanceKm: calculateCellDistanceKm(origin, cell) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ cell }) => cell);
}

/**
 * Finds the nearest ATMs by a best-first search of geohash cells. A query returns ATMs in geohash
 * order, not by distance, so a cell that fills `QUERY_LIMIT` is split in 16 and searched again. The
 * search ends when every remaining cell is too far away to change the result.
 */
export async function findNearestAtms(
  origin: Position,
  listAtmsInRange: ListAtmsInRange,
): Promise<NearbyAtm[]> {
  let nearestAtms: NearbyAtm[] = [];
  let queue = selectCellsInRadius(origin, partitionCell(origin, ROOT_CELL), MAX_ATM_DISTANCE_KM);

  while (queue.length > 0) {
    const cells = queue.splice(0, PARALLEL_QUERY_COUNT);
    const pages = await Promise.all(
      cells.map((cell) => listAtmsInRange(getGeohashRange(cell), QUERY_LIMIT)),
    );
    const truncatedCells = cells
      .filter((_, index) => pages[index]?.length === QUERY_LIMIT)
      .filter((cell) => getCellHeightKm(cell) > MIN_CELL_HEIGHT_KM);
    const finerCells = truncatedCells.flatMap(splitCell).flatMap(splitCell);

    nearestAtms = selectNearestAtms(origin, [...nearestAtms, ...pages.flat()]);
    queue = selectCellsInRadius(origin, [...queue, ...finerCells], getSearchRadiusKm(nearestAtms));
  }
  return nearestAtms;
}
