// The simulator produces the conditions that the guidance tests rely on.
import {
  computeDistanceM,
  getPointAlong,
  measureLine,
  toLonLat,
} from '@throughline/shared';
import { expect, test } from 'vitest';
import {
  buildRouteThrough,
  toFixturePoint,
} from '../../test/fixtures/routeFixtures';
import { planMissedTurn, simulateDrive } from './index';

const GEOMETRY = [toFixturePoint([0, 0]), toFixturePoint([0, 100_000])];
const LINE = measureLine(GEOMETRY);

function listFixes(options) {
  return [...simulateDrive(GEOMETRY, { speedMps: 20, ...options })];
}

function computeErrorM({ fix, distanceAlongM }) {
  return computeDistanceM(toLonLat(fix), getPointAlong(LINE, distanceAlongM));
}

test('the seed determines the fixes', () => {
  const [fix] = listFixes({ noiseM: 8, seed: 1 });
  expect(listFixes({ noiseM: 8, seed: 1 })[0]).toEqual(fix);
  expect(listFixes({ noiseM: 8, seed: 2 })[0]).not.toEqual(fix);
});

test('the drive ends parked at the end of the line', () => {
  expect(listFixes().at(-1)).toMatchObject({
    distanceAlongM: LINE.lengthM,
    fix: { speedMps: 0, headingDeg: null },
  });
});

test('the noise has the given standard deviation on each axis', () => {
  const squaredErrors = listFixes({ noiseM: 8 }).map(
    fix => computeErrorM(fix) ** 2
  );
  const variance =
    squaredErrors.reduce((sum, value) => sum + value) /
    squaredErrors.length /
    2;
  expect(Math.sqrt(variance)).toBeCloseTo(8, 0);
});

test('outliers occur, and never twice in a row', () => {
  const pattern = listFixes({ outlierProbability: 0.3 })
    .map(fix => (computeErrorM(fix) > 60 ? 'x' : '.'))
    .join('');
  expect(pattern).toContain('x');
  expect(pattern).not.toContain('xx');
});

test('dropped fixes thin the drive by their probability', () => {
  expect(
    listFixes({ dropProbability: 0.2 }).length / listFixes().length
  ).toBeCloseTo(0.8, 1);
});

test('the vehicle stops on the way', () => {
  const fixesOnTheWay = listFixes({ stopsPerKm: 1 }).filter(
    ({ distanceAlongM }) => distanceAlongM > 0 && distanceAlongM < LINE.lengthM
  );
  expect(fixesOnTheWay.some(({ fix }) => fix.speedMps === 0)).toBe(true);
});

test('a missed turn runs straight on past the next turn', () => {
  const path = planMissedTurn(
    buildRouteThrough([
      [0, 0],
      [500, 0],
      [500, 500],
    ]),
    100
  );
  expect(computeDistanceM(path.at(-1), toFixturePoint([1100, 0]))).toBeLessThan(
    1
  );
});

test('there is no turn to miss after the last one', () => {
  expect(
    planMissedTurn(
      buildRouteThrough([
        [0, 0],
        [500, 0],
        [500, 500],
      ]),
      600
    )
  ).toBeNull();
});
