import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInUnitedStates } from './coverage';

test.each([
  ['Denver', -104.99, 39.74, true],
  ['Honolulu', -157.86, 21.31, true],
  ['Adak', -176.65, 51.88, true],
  ['Ponce', -66.61, 18.01, true],
  ['Hagåtña', 144.75, 13.47, true],
  ['Toronto', -79.38, 43.65, false],
  ['Tijuana', -117.03, 32.52, false],
  ['the Gulf of Guinea', 0, 0, false],
  ['the North Pole', 0, 90, false],
])('%s at %d, %d is covered: %s', (_name, lon, lat, expected) => {
  expect(isInUnitedStates([lon, lat])).toBe(expected);
});

test('covers every point of the interior', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -115, max: -85, noNaN: true }),
      fc.double({ min: 34, max: 45, noNaN: true }),
      (lon, lat) => isInUnitedStates([lon, lat])
    ),
    { seed: 1, numRuns: 2000 }
  );
});
