// Distances as they are spoken.
import { expect, test } from 'vitest';
import { formatSpokenDistance } from './phrases';

test.each([
  [5, '100 feet'],
  [150, '500 feet'],
  [310, '1000 feet'],
  [330, 'a quarter mile'],
  [800, 'half a mile'],
  [1200, 'three quarters of a mile'],
  [1990, '1 mile'],
  [2400, 'a mile and a half'],
  [3000, '2 miles'],
  [1_130_000, '702 miles'],
])('%i m is "%s"', (distanceM, expectedText) => {
  expect(formatSpokenDistance(distanceM)).toBe(expectedText);
});
