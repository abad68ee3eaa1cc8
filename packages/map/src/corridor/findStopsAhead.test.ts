import {
  computeDistanceM,
  getPointAlong,
  measureLine,
  toCoordinates,
  toLonLat,
} from '@throughline/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildRoute,
  listPlannedKeys,
  toPoint,
} from '../../../../test/offline/corridorFixtures';
import { createFakeCacheStorage } from '../../../../test/offline/fakeCacheStorage';
import {
  buildBusinessTile,
  findTileKey,
} from '../../../../test/offline/tileFixtures';
import { openCorridorStore } from './corridorStore';
import { findStopsAhead } from './findStopsAhead';

const STRAIGHT = [
  [0, 0],
  [30_000, 0],
];
const OUT_AND_BACK = [
  [0, 0],
  [10_000, 0],
  [10_000, 30],
  [0, 30],
];

function buildPlace(id, position, category = 'gas') {
  return { id, name: id, category, ...toCoordinates(toPoint(position)) };
}

async function setUpStops(points, places) {
  const route = buildRoute('route', points);
  const line = measureLine(route.geometry);
  const storage = createFakeCacheStorage();
  const store = await openCorridorStore(storage.cacheStorage);
  for (const key of listPlannedKeys(route)) {
    if (!key.startsWith('14/')) continue;
    const tilePlaces = places.filter(
      place => findTileKey(toLonLat(place), 14) === key
    );
    await store.writeTile(key, buildBusinessTile(tilePlaces).buffer);
  }

  function findStops(request, signal) {
    const defaults = { category: 'gas', fromDistanceM: 0, limit: 100 };
    return findStopsAhead(store, line, { ...defaults, ...request }, signal);
  }
  /** Rows of `[id, distanceAlongM, offsetM]`, rounded to 10 m. */
  async function listStops(request) {
    return (await findStops(request)).stops.map(stop => [
      stop.place.id,
      Math.round(stop.distanceAlongM / 10) * 10,
      Math.round(stop.offsetM / 10) * 10,
    ]);
  }
  return { line, storage, store, findStops, listStops };
}

test('lists one category within 500 m, in driving order', async () => {
  const { listStops } = await setUpStops(STRAIGHT, [
    buildPlace('second', [20_000, -490]),
    buildPlace('first', [5000, 100]),
    buildPlace('distant', [6000, 510]),
    buildPlace('shop', [7000, 10], 'retail'),
  ]);
  expect(await listStops()).toEqual([
    ['first', 5000, 100],
    ['second', 20_000, 490],
  ]);
});

test('omits a place that was just passed', async () => {
  const { listStops } = await setUpStops(
    [
      [0, 0],
      [5020, 0],
      [5100, 0],
      [30_000, 0],
    ],
    [buildPlace('passed', [5000, 50]), buildPlace('ahead', [5200, 50])]
  );
  expect(await listStops({ fromDistanceM: 5010 })).toEqual([
    ['ahead', 5200, 50],
  ]);
});

test('lists a place beyond the outside of a corner, and one beyond the end', async () => {
  const { listStops } = await setUpStops(
    [
      [0, 0],
      [5000, 0],
      [5000, 0],
      [5000, 5000],
    ],
    [buildPlace('corner', [5300, -300]), buildPlace('end', [5000, 5200])]
  );
  expect(await listStops()).toEqual([
    ['corner', 5000, 420],
    ['end', 10_000, 200],
  ]);
});

test('an out-and-back route lists a place once, at its next pass', async () => {
  const { listStops } = await setUpStops(OUT_AND_BACK, [
    buildPlace('station', [3000, 100]),
  ]);
  expect(await listStops()).toEqual([['station', 3000, 100]]);
  expect(await listStops({ fromDistanceM: 3100 })).toEqual([
    ['station', 17_030, 70],
  ]);
});

test('a route around a block lists the closest approach', async () => {
  const { listStops } = await setUpStops(
    [
      [0, 0],
      [1200, 0],
      [1200, 400],
      [0, 400],
    ],
    [buildPlace('station', [1000, 380])]
  );
  expect(await listStops()).toEqual([['station', 1800, 20]]);
});

test('the limit ends the scan at the last stop', async () => {
  const places = [3000, 9000, 15_000].map(eastM =>
    buildPlace(`station${eastM}`, [eastM, 0])
  );
  const { line, findStops } = await setUpStops(STRAIGHT, places);
  const result = await findStops({ limit: 2 });
  expect(result.stops).toHaveLength(2);
  expect(result.scannedUntilM).toBeCloseTo(9000, 0);
  expect(result.cachedUntilM).toBe(line.lengthM);
});

test('a missing tile ends the list and the cached distance', async () => {
  const { store, findStops } = await setUpStops(STRAIGHT, [
    buildPlace('before', [3000, 0]),
    buildPlace('after', [25_000, 0]),
  ]);
  await store.deleteTiles([findTileKey(toPoint([15_000, 0]), 14)]);
  const { stops, scannedUntilM, cachedUntilM } = await findStops();
  expect(stops.map(stop => stop.place.id)).toEqual(['before']);
  expect(scannedUntilM).toBe(cachedUntilM);
  expect(cachedUntilM).toBeGreaterThan(12_000);
  expect(cachedUntilM).toBeLessThan(14_500);
});

test('reads only the tiles that hold the category', async () => {
  const { storage, findStops } = await setUpStops(STRAIGHT, [
    buildPlace('station', [25_000, 0]),
    buildPlace('shop', [7000, 10], 'retail'),
  ]);
  await findStops();
  expect(storage.state.readCount).toBe(1);
});

test('an aborted signal cancels the scan', async () => {
  const { findStops } = await setUpStops(STRAIGHT, [
    buildPlace('station', [3000, 0]),
  ]);
  await expect(findStops({}, AbortSignal.abort())).rejects.toMatchObject({
    code: 'cancelled',
  });
});

const positionArbitrary = fc.array(fc.integer({ min: 0, max: 5000 }), {
  minLength: 2,
  maxLength: 2,
});
const scenarioArbitrary = fc.record({
  points: fc.array(positionArbitrary, { minLength: 2, maxLength: 8 }),
  places: fc
    .array(positionArbitrary, { minLength: 20, maxLength: 30 })
    .map(positions =>
      positions.map((position, index) => buildPlace(`n${index}`, position))
    ),
});

test('on self-crossing routes, the stops are the places within 500 m', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ points, places }) => {
      const { line, findStops } = await setUpStops(points, places);
      const samples = Array.from(
        { length: Math.ceil(line.lengthM / 4) + 1 },
        (_, index) => getPointAlong(line, index * 4)
      );
      const { stops } = await findStops();
      for (const place of places) {
        const distanceM = Math.min(
          ...samples.map(sample => computeDistanceM(sample, toLonLat(place)))
        );
        if (Math.abs(distanceM - 500) < 3) continue;
        expect(stops.filter(stop => stop.place.id === place.id)).toHaveLength(
          distanceM < 500 ? 1 : 0
        );
      }
    }),
    { seed: 1, numRuns: 60 }
  );
});

test('a limited list is the beginning of the whole list', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ points, places }) => {
      const { listStops } = await setUpStops(points, places);
      const allStops = await listStops({ fromDistanceM: 700 });
      expect(await listStops({ fromDistanceM: 700, limit: 3 })).toEqual(
        allStops.slice(0, 3)
      );
    }),
    { seed: 1, numRuns: 60 }
  );
});
