import { sizes } from '@/constants/layout';

import type { ControlMeasurement, LayoutMeasurements, TextMeasurement } from './measureLayout';

function listTextProblems(measurement: TextMeasurement, hasLargeText: boolean): string[] {
  const { text, lineCount, splitWords, isTruncated, isOutsideViewport, isControlLabel } =
    measurement;
  const problems = splitWords.map((word) => `the word "${word}" is split across lines`);
  if (isTruncated) problems.push(`the text "${text}" is truncated`);
  if (isOutsideViewport) problems.push(`the text "${text}" crosses the edge of the screen`);
  if (isControlLabel && lineCount > 1 && !hasLargeText) {
    problems.push(`the label "${text}" has ${lineCount} lines`);
  }
  return problems;
}

function listControlProblems({ label, width, height }: ControlMeasurement): string[] {
  const isTooSmall = Math.min(width, height) < sizes.touchTarget;
  return isTooSmall ? [`the control "${label}" measures ${width}×${height}`] : [];
}

/** Returns what to check in a capture. Some of it is intended, such as a truncated long name. */
export function listLayoutProblems(
  { texts, controls }: LayoutMeasurements,
  hasLargeText: boolean,
): string[] {
  return [
    ...texts.flatMap((text) => listTextProblems(text, hasLargeText)),
    ...controls.flatMap(listControlProblems),
  ];
}
