export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** Returns the position of `value` along the track, from 0 to 1. */
export function getSliderRatio(value: number, { min, max }: SliderRange): number {
  if (max <= min) return 1;
  return Math.min(1, Math.max(0, (value - min) / (max - min)));
}

/** Returns the multiple of `step` nearest to `ratio`; the track's ends give `min` and `max`. */
export function getSliderValue(ratio: number, { min, max, step }: SliderRange): number {
  'worklet';
  if (ratio <= 0) return min;
  if (ratio >= 1) return max;
  const steppedValue = Math.round((min + ratio * (max - min)) / step) * step;
  return Math.min(max, Math.max(min, steppedValue));
}

/** Returns the next multiple of `step` above (`direction` 1) or below (-1) `value`, in range. */
export function getAdjacentValue(
  value: number,
  direction: 1 | -1,
  { min, max, step }: SliderRange,
): number {
  const stepIndex = direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
  return Math.min(max, Math.max(min, (stepIndex + direction) * step));
}
