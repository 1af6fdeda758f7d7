import type { ChartSlice } from '@/domain/insights/chartSlices';

export const RING_SIZE = 216;
export const RING_CENTER = RING_SIZE / 2;
export const STROKE_WIDTH = 18;
export const RING_RADIUS = RING_CENTER - STROKE_WIDTH / 2 - 2;
export const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

const SLICE_GAP = 6;
/** What a round cap and half a gap take from each end of a slice. */
const INSET_TURN = (STROKE_WIDTH + SLICE_GAP) / 2 / CIRCUMFERENCE;
/** The smallest slice is a dot. Its arc keeps a length, because an empty one may not be drawn. */
export const MIN_SLICE_TURN = 2 * INSET_TURN + 0.5 / CIRCUMFERENCE;

function formatPoint(turn: number): string {
  const angle = 2 * Math.PI * turn;
  const x = RING_CENTER + RING_RADIUS * Math.sin(angle);
  const y = RING_CENTER - RING_RADIUS * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of `slice` as two half arcs, since one arc cannot draw a full circle. */
export function buildSlicePath({ startTurn, endTurn }: ChartSlice): string {
  const insetTurn = endTurn - startTurn === 1 ? 0 : INSET_TURN;
  const arcTo = `A ${RING_RADIUS} ${RING_RADIUS} 0 0 1`;
  return [
    `M ${formatPoint(startTurn + insetTurn)}`,
    `${arcTo} ${formatPoint((startTurn + endTurn) / 2)}`,
    `${arcTo} ${formatPoint(endTurn - insetTurn)}`,
  ].join(' ');
}
