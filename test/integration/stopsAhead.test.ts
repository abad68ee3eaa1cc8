import {
  computeDistanceM,
  CORRIDOR_BUFFER_M,
  getPointAlong,
  measureLine,
  toCoordinates,
  toLonLat,
} from '@throughline/shared';
import { expect } from 'vitest';
import { cacheRoute, findRoute } from '../offline/pageCommands';
import { createTest } from '../support/fixtures';

const test = createTest({ data: 'real', page: 'production' });

const START = toCoordinates([-110.995, 32.2]);
const END = toCoordinates([-110.93, 32.252]);
const FROM_DISTANCE_M = 1500;

/** Brute force over every business of the index and every meter of the route. */
function computeExpectedStops(businessIndex, geometry, category) {
  const line = measureLine(geometry);
  const samples = Array.from(
    { length: Math.ceil(line.lengthM) + 1 },
    (_, alongM) => getPointAlong(line, alongM)
  );
  return [...businessIndex.iterateTiles()]
    .flatMap(tile => tile.businesses)
    .filter(business => business.category === category)
    .flatMap(business => {
      const offsetsM = samples.map(sample =>
        computeDistanceM(sample, toLonLat(business))
      );
      const approaches = offsetsM
        .map((offsetM, distanceAlongM) => ({ offsetM, distanceAlongM }))
        .filter(
          ({ offsetM, distanceAlongM }) =>
            distanceAlongM >= FROM_DISTANCE_M &&
            offsetM <= CORRIDOR_BUFFER_M &&
            offsetM <= offsetsM[distanceAlongM - 1] &&
            offsetM <= (offsetsM[distanceAlongM + 1] ?? Infinity)
        )
        .sort((first, second) => first.offsetM - second.offsetM);
      return approaches[0] ? [{ id: business.id, ...approaches[0] }] : [];
    })
    .sort(
      (first, second) =>
        first.distanceAlongM - second.distanceAlongM ||
        first.offsetM - second.offsetM
    );
}

test('the gas stations ahead, offline, equal those computed from the business index', async ({
  server,
  openMapPage,
}) => {
  const mapPage = await openMapPage();
  const route = await findRoute(mapPage, START, END);
  await cacheRoute(mapPage, route);
  server.setSignal('offline');

  const { stops } = await mapPage.request('findStopsAhead', {
    routeId: route.id,
    category: 'gas',
    fromDistanceM: FROM_DISTANCE_M,
    limit: 1000,
  });
  const expectedStops = computeExpectedStops(
    server.services.businessIndex,
    route.geometry,
    'gas'
  );
  expect(expectedStops.length).toBeGreaterThan(3);
  expect(
    stops.map(({ place, ...approach }) => ({ id: place.id, ...approach }))
  ).toEqual(
    expectedStops.map(({ id, distanceAlongM, offsetM }) => ({
      id,
      distanceAlongM: expect.closeTo(distanceAlongM, -0.5),
      offsetM: expect.closeTo(offsetM, 0),
    }))
  );
});
