import { describe, expect, it } from '@jest/globals';
import { METERS_PER_MILE, toCoordinates } from '@throughline/shared';
import { toFixturePoint } from '../../../../test/fixtures/routeFixtures';
import { computePinnedDistanceM, findLongestGasGap } from './stopsAhead';

const PLACE = {
  id: 'n7',
  name: 'Prairie Fuel',
  ...toCoordinates(toFixturePoint([300, 400])),
};

describe('findLongestGasGap', () => {
  it.each([
    ['between stations', [10, 70, 150], 160, [70, 80]],
    ['from the start', [60], 70, [0, 60]],
    ['up to the end of the cache', [10], 90, [10, 80]],
    ['nowhere', [40, 80], 120, undefined],
  ])('finds the gap %s', (_name, stationMiles, scannedMiles, expectedMiles) => {
    const scannedUntilM = scannedMiles * METERS_PER_MILE;
    const stops = stationMiles.map(miles => ({
      place: PLACE,
      distanceAlongM: miles * METERS_PER_MILE,
      offsetM: 0,
    }));
    const gap = findLongestGasGap({
      stops,
      scannedUntilM,
      cachedUntilM: scannedUntilM,
    });
    const gapMiles = gap
      ? [gap.fromM, gap.lengthM].map(meters =>
          Math.round(meters / METERS_PER_MILE)
        )
      : undefined;
    expect(gapMiles).toEqual(expectedMiles);
  });
});

describe('computePinnedDistanceM', () => {
  const pin = { place: PLACE, distanceAlongM: 700 };
  const progress = {
    routeId: 'r1',
    point: toFixturePoint([0, 0]),
    headingDeg: 90,
    speedMps: 15,
    isOnRoute: true,
    distanceAlongM: 0,
    maneuverAlongM: 300,
  };

  it('measures along the route', () => {
    expect(computePinnedDistanceM(pin, progress)).toBe(700);
  });

  it('measures a straight line off the route', () => {
    expect(
      computePinnedDistanceM(pin, { ...progress, isOnRoute: false })
    ).toBeCloseTo(500, 0);
  });

  it('has no distance once the place is passed', () => {
    expect(
      computePinnedDistanceM(pin, { ...progress, distanceAlongM: 1000 })
    ).toBeNull();
  });
});
