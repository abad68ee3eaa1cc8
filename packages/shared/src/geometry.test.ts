import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  computeBearingDeg,
  computeBoxWidthM,
  computeDistanceM,
  computeTurnAngleDeg,
  isInsideBox,
  offsetPoint,
} from './geometry';

it('measures one degree of latitude as 111.2 km', () => {
  expect(computeDistanceM([-100, 38], [-100, 39])).toBeCloseTo(111_195, 0);
});

it('offsets a point by the given distance at any US latitude', () => {
  const offsetM = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      fc.integer({ min: -14, max: 71 }),
      offsetM,
      offsetM,
      (lat, eastM, northM) => {
        const distanceM = computeDistanceM(
          [-100, lat],
          offsetPoint([-100, lat], eastM, northM)
        );
        expect(Math.abs(distanceM - Math.hypot(eastM, northM))).toBeLessThan(1);
      }
    ),
    { seed: 1 }
  );
});

it('measures a bearing clockwise from north', () => {
  expect(
    computeBearingDeg([-150, 61], offsetPoint([-150, 61], -100, 100))
  ).toBeCloseTo(315);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 90, 0],
])('turns from %d° to %d° by %d°', (fromDeg, toDeg, expected) => {
  expect(computeTurnAngleDeg(fromDeg, toDeg)).toBe(expected);
});

it('measures a box across the antimeridian', () => {
  expect(computeBoxWidthM([179, 51, -179, 53])).toBeCloseTo(
    computeBoxWidthM([-1, 51, 1, 53])
  );
});

it.each([
  [179.5, true],
  [-179.5, true],
  [0, false],
])('tests longitude %d in a box across the antimeridian', (lon, expected) => {
  expect(isInsideBox([lon, 52], [179, 51, -179, 53])).toBe(expected);
});
