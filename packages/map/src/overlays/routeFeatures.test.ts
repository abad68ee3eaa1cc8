import {
  computeDistanceM,
  measureLine,
  offsetPoint,
} from '@throughline/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildAheadFeatures,
  buildEndpointFeatures,
  buildManeuverFeatures,
  buildSectionFeatures,
  findLabelPoints,
  getFirstSectionIndex,
} from './routeFeatures';

const toPoint = (eastM, northM) => offsetPoint([-110, 10], eastM, northM);

/** Northbound, with a point every 100 m. */
function buildStraightLine(lengthM) {
  return measureLine(
    Array.from({ length: lengthM / 100 + 1 }, (_, index) =>
      toPoint(0, index * 100)
    )
  );
}

function sumLengthsM(features) {
  return features.reduce(
    (sum, { geometry }) => sum + measureLine(geometry.coordinates).lengthM,
    0
  );
}

it('cuts a route into sections that add up to it', () => {
  const line = buildStraightLine(12_300);
  expect(sumLengthsM(buildSectionFeatures(line))).toBeCloseTo(12_300, 1);
});

it('leaves no gap between the part ahead and the sections after it', () => {
  const line = buildStraightLine(32_300);
  const sections = buildSectionFeatures(line);
  fc.assert(
    fc.property(fc.double({ min: 0, max: 32_300, noNaN: true }), drivenM => {
      const aheadM = sumLengthsM(buildAheadFeatures(line, drivenM, () => 1));
      const sectionsM = sumLengthsM(
        sections.slice(getFirstSectionIndex(drivenM) + 1)
      );
      expect(aheadM + sectionsM).toBeCloseTo(32_300 - drivenM, 1);
    }),
    { seed: 5 }
  );
});

it('builds the same part ahead on a 4,500 km route as on a 30 km one', () => {
  const [shortFeatures, longFeatures] = [30_000, 4_500_000].map(lengthM =>
    buildAheadFeatures(buildStraightLine(lengthM), 2345, () => 1)
  );
  expect(longFeatures).toEqual(shortFeatures);
});

it('points the maneuver arrow along the road after the turn', () => {
  const line = measureLine([toPoint(0, 0), toPoint(0, 500), toPoint(500, 500)]);
  const [, head] = buildManeuverFeatures(line, 500);
  expect(head.properties.bearingDeg).toBeCloseTo(90, 0);
});

it('connects only the requested points that are away from the road', () => {
  const geometry = [toPoint(0, 0), toPoint(0, 500), toPoint(0, 900)];
  const stop = toPoint(60, 510);
  const features = buildEndpointFeatures({
    geometry,
    start: toPoint(2, 0),
    stop,
    end: geometry[2],
  });
  const connectors = features.filter(
    ({ geometry }) => geometry.type === 'LineString'
  );
  expect(connectors.map(({ geometry }) => geometry.coordinates)).toEqual([
    [stop, geometry[1]],
  ]);
});

it('labels an alternative where it is farthest from the other route', () => {
  const apex = toPoint(2000, 8000);
  const detour = measureLine([
    toPoint(0, 0),
    toPoint(0, 6000),
    apex,
    toPoint(0, 10_000),
  ]);
  const [, labelPoint] = findLabelPoints([buildStraightLine(10_000), detour]);
  expect(computeDistanceM(labelPoint, apex)).toBeLessThan(150);
});
