import type { SpendingCategory } from '@/domain/categories';
import { sumCents } from '@/domain/money';
import type { CategorySpending } from './spending';

/** Angles are in turns, from 0 to 1, clockwise from the top. */
export interface ChartSlice {
  category: SpendingCategory;
  startTurn: number;
  endTurn: number;
}

/**
 * Divides a ring among the positive totals of `categories`, which are sorted largest first. A slice
 * gets at least `minTurn`, so that one cent stays visible; the others share the rest in proportion.
 */
export function calculateSlices(categories: CategorySpending[], minTurn: number): ChartSlice[] {
  const smallestFirst = categories.filter(({ spentCents }) => spentCents > 0).reverse();
  let remainingCents = sumCents(smallestFirst.map(({ spentCents }) => spentCents));
  let endTurn = 1;

  const slices: ChartSlice[] = [];
  for (const { category, spentCents } of smallestFirst) {
    const startTurn = endTurn - Math.max(minTurn, endTurn * (spentCents / remainingCents));
    slices.unshift({ category, startTurn, endTurn });
    remainingCents -= spentCents;
    endTurn = startTurn;
  }
  return slices;
}

/** Returns the slice in the direction of a point, given as its offset right of and below the centre. */
export function findSliceAt(
  slices: ChartSlice[],
  offsetX: number,
  offsetY: number,
): ChartSlice | undefined {
  const turn = (Math.atan2(offsetX, -offsetY) / (2 * Math.PI) + 1) % 1;
  return slices.find(({ endTurn }) => turn < endTurn);
}
