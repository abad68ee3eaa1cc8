import {
  CORRIDOR_BUFFER_M,
  getPointAlong,
  measureLine,
  offsetPoint,
} from '@throughline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTileKey } from '../../../../test/offline/tileFixtures';
import {
  MAX_CORRIDOR_LENGTH_M,
  MAX_CORRIDOR_TILE_COUNT,
  planCorridor,
} from './planCorridor';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function buildLine(start, moves) {
  const points = [start];
  for (const [eastM, northM] of moves) {
    points.push(offsetPoint(points.at(-1), eastM, northM));
  }
  return measureLine(points);
}

function listKeys(plan, zoom) {
  return plan.tiles
    .map(tile => tile.key)
    .filter(key => key.startsWith(`${zoom}/`));
}

const moveArbitrary = fc.oneof(
  fc.integer({ min: -40, max: 40 }),
  fc.integer({ min: -6000, max: 6000 })
);
const lineArbitrary = fc
  .tuple(
    fc.integer({ min: -165_000, max: -66_000 }),
    fc.integer({ min: 18_000, max: 71_000 }),
    fc.array(fc.tuple(moveArbitrary, moveArbitrary), { minLength: 1 })
  )
  .map(([lon, lat, moves]) => buildLine([lon / 1000, lat / 1000], moves));

test('each tile within the buffer is planned before the route reaches it', () => {
  fc.assert(
    fc.property(lineArbitrary, line => {
      const neededFromM = new Map(
        planCorridor(line, 0).tiles.map(tile => [tile.key, tile.neededFromM])
      );
      const lateKeys = [];
      for (let alongM = 0; alongM < line.lengthM + 97; alongM += 97) {
        for (let angleRad = 0; angleRad < 2 * Math.PI; angleRad += 0.39) {
          const point = offsetPoint(
            getPointAlong(line, alongM),
            CORRIDOR_BUFFER_M * Math.cos(angleRad),
            CORRIDOR_BUFFER_M * Math.sin(angleRad)
          );
          for (const zoom of [0, 6, 10, 11, 12, 13, 14]) {
            const key = findTileKey(point, zoom);
            if (!(neededFromM.get(key) <= alongM)) lateKeys.push(key);
          }
        }
      }
      expect(lateKeys).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

test('tiles are unique and in driving order', () => {
  fc.assert(
    fc.property(lineArbitrary, line => {
      const { tiles } = planCorridor(line, 0);
      const distancesM = tiles.map(tile => tile.neededFromM);
      expect(distancesM).toEqual(distancesM.toSorted((a, b) => a - b));
      expect(new Set(tiles.map(tile => tile.key)).size).toBe(tiles.length);
    }),
    PROPERTY_OPTIONS
  );
});

test('a tile more than 600 m from the route is not planned at zoom 14', () => {
  // Longitude -90 is a tile boundary.
  const line = buildLine(offsetPoint([-90, 35], 600, 0), [[0, 20_000]]);
  const columns = listKeys(planCorridor(line, 0), 14).map(
    key => key.split('/')[1]
  );
  expect(new Set(columns)).toEqual(new Set(['4096']));
});

test('a route of zero length has tiles at every zoom', () => {
  const plan = planCorridor(buildLine([-110, 32], [[0, 0]]), 0);
  const zooms = new Set(plan.tiles.map(tile => tile.key.split('/')[0]));
  expect(zooms.size).toBe(15);
});

test('the window starts at fromDistanceM and is 800 km long', () => {
  const line = buildLine([-110, 32], [[2_000_000, 0]]);
  const plan = planCorridor(line, 300_000);
  const keys = listKeys(plan, 14);
  const isPlanned = alongM =>
    keys.includes(findTileKey(getPointAlong(line, alongM), 14));

  expect(plan.untilM - plan.fromM).toBe(MAX_CORRIDOR_LENGTH_M);
  expect([295_000, 300_000, 1_100_000, 1_105_000].map(isPlanned)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('the tile limit shortens the far end', () => {
  // Tiles are smallest in the north of Alaska.
  const line = buildLine([-165, 69], [[700_000, 150_000]]);
  const plan = planCorridor(line, 0);
  expect(plan.tiles).toHaveLength(MAX_CORRIDOR_TILE_COUNT);
  expect(plan.untilM).toBeLessThan(line.lengthM);
  expect(listKeys(plan, 14)).toContain(
    findTileKey(getPointAlong(line, plan.untilM), 14)
  );
});

test('addresses wrap at the antimeridian', () => {
  const plan = planCorridor(buildLine([-179.999, 52], [[1000, 0]]), 0);
  expect(listKeys(plan, 14)).toContain(findTileKey([179.999, 52], 14));
});
