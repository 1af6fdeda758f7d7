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
const MAX_RESULT_COUNT = 15;
/** An ATM this much farther than the nearest one is not a useful alternative to it. */
const MAX_EXTRA_DISTANCE_KM = 25;

const QUERY_LIMIT = 20;
const PARALLEL_QUERY_COUNT = 4;
/** The first cells around the origin cover a region, so a few queries suffice where ATMs are sparse. */
const COARSE_CELL_HEIGHT_KM = 80;
const FINE_CELL_HEIGHT_KM = 2.5;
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

/** Divides `cell` into cells of at most `heightKm` at `origin` that grow with their distance from it. */
function partitionCell(origin: Position, cell: GeohashCell, heightKm: number): GeohashCell[] {
  return splitCell(cell).flatMap((quadrant) => {
    const maxHeightKm = Math.max(heightKm, 4 * calculateCellDistanceKm(origin, quadrant));
    const isTooLarge = getCellHeightKm(quadrant) > maxHeightKm;
    return isTooLarge ? partitionCell(origin, quadrant, heightKm) : [quadrant];
  });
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
 * order, not by distance, so a cell that fills `QUERY_LIMIT` is split and searched again. The search
 * ends when every remaining cell is too far away to change the result.
 */
export async function findNearestAtms(
  origin: Position,
  listAtmsInRange: ListAtmsInRange,
): Promise<NearbyAtm[]> {
  const coarseCells = partitionCell(origin, ROOT_CELL, COARSE_CELL_HEIGHT_KM);
  let nearestAtms: NearbyAtm[] = [];
  let queue = selectCellsInRadius(origin, coarseCells, MAX_ATM_DISTANCE_KM);

  while (queue.length > 0) {
    const cells = queue.splice(0, PARALLEL_QUERY_COUNT);
    const pages = await Promise.all(
      cells.map((cell) => listAtmsInRange(getGeohashRange(cell), QUERY_LIMIT)),
    );
    const finerCells = cells
      .filter((_, index) => pages[index]?.length === QUERY_LIMIT)
      .filter((cell) => getCellHeightKm(cell) > MIN_CELL_HEIGHT_KM)
      .flatMap((cell) => partitionCell(origin, cell, FINE_CELL_HEIGHT_KM));

    nearestAtms = selectNearestAtms(origin, [...nearestAtms, ...pages.flat()]);
    queue = selectCellsInRadius(origin, [...queue, ...finerCells], getSearchRadiusKm(nearestAtms));
  }
  return nearestAtms;
}
