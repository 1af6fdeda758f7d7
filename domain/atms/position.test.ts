import { roundDistance } from './position';

test.each([
  [0, 10, 'metres'],
  [0.347, 350, 'metres'],
  [0.996, 1, 'kilometres'],
  [1.14, 1.1, 'kilometres'],
  [9.97, 10, 'kilometres'],
  [212.4, 212, 'kilometres'],
])('rounds %d km to %d %s', (distanceKm, value, unit) => {
  expect(roundDistance(distanceKm)).toEqual({ value, unit });
});
