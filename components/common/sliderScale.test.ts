import { getAdjacentValue, getSliderRatio, getSliderValue } from './sliderScale';

const range = { min: 500, max: 6_237, step: 500 };

test('rounds a position to the nearest step', () => {
  expect(getSliderValue(0.5, range)).toBe(3_500);
});

test('reaches a maximum that is not a multiple of the step', () => {
  expect(getSliderValue(1, range)).toBe(6_237);
});

test('gives the minimum for a position before the track', () => {
  expect(getSliderValue(-0.2, range)).toBe(500);
});

test('puts a value above the maximum at the end of the track', () => {
  expect(getSliderRatio(9_000, range)).toBe(1);
});

test('fills the track when the minimum equals the maximum', () => {
  expect(getSliderRatio(500, { min: 500, max: 500, step: 500 })).toBe(1);
});

test('decrements a value between steps to the step below it', () => {
  expect(getAdjacentValue(6_237, -1, range)).toBe(6_000);
});

test('does not increment past the maximum', () => {
  expect(getAdjacentValue(6_000, 1, range)).toBe(6_237);
});
